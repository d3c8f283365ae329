import { AudioModule, type AudioRecorder, RecordingPresets } from 'expo-audio';
import { Platform } from 'react-native';

import type { AppStateService } from '../../services/app-state';
import type { Recording, RecordingOptions, RecordingResult } from '../../services/audio';
import type { FileService } from '../../services/files';
import { logFailure, logRejection } from '../utils/log-failure';
import { resolveWithin } from '../utils/timeout';
import type { AudioSession } from './audio-session';

export interface RecordingDependencies {
  session: AudioSession;
  appState: AppStateService;
  files: Pick<FileService, 'deleteTemporaryFile'>;
}

const POLL_INTERVAL_MS = 100;
const FINISH_EVENT_TIMEOUT_MS = 2_000;
// Polling enforces the limit. The native limit closes the microphone if JavaScript stalls.
const NATIVE_LIMIT_MARGIN_SEC = 1;
const SILENCE_DECIBELS = -60;
const FAILED_RESULT: RecordingResult = { status: 'failed' };

function createRecorder(): AudioRecorder {
  // Unlike `useAudioRecorder`, the constructor expects the platform's options at the top level.
  const { ios, android, extension, sampleRate, numberOfChannels, bitRate } =
    RecordingPresets.HIGH_QUALITY;
  const commonOptions = { extension, sampleRate, numberOfChannels, bitRate };
  const platformOptions = Platform.OS === 'ios' ? ios : android;
  return new AudioModule.AudioRecorder({
    ...commonOptions,
    ...platformOptions,
    isMeteringEnabled: true,
  });
}

function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

/** Reports progress until the recording must end, and resolves to its duration in milliseconds. */
function monitorRecorder(
  recorder: AudioRecorder,
  { maxDurationSec, onProgress }: RecordingOptions,
  stopSignal: AbortSignal,
): Promise<number> {
  const maxDurationMs = maxDurationSec * 1000;
  let durationMs = 0;

  return new Promise((resolve) => {
    const timer = setInterval(pollRecorder, POLL_INTERVAL_MS);
    stopSignal.addEventListener('abort', pollRecorder);

    function pollRecorder(): void {
      const { durationMillis, metering } = recorder.getStatus();
      // A stopped recorder reports a duration of 0.
      durationMs = Math.min(maxDurationMs, Math.max(durationMs, durationMillis));
      // An iOS interruption pauses the recorder without an event; only this property shows it.
      if (recorder.isRecording && durationMs < maxDurationMs && !stopSignal.aborted) {
        onProgress({ durationMs, level: convertDecibelsToLevel(metering) });
        return;
      }
      clearInterval(timer);
      stopSignal.removeEventListener('abort', pollRecorder);
      resolve(durationMs);
    }
  });
}

async function captureAudio(
  recorder: AudioRecorder,
  options: RecordingOptions,
  stopController: AbortController,
): Promise<RecordingResult> {
  // `stop` resolves on Android also when it fails; only this event tells whether a file exists.
  const finishedUri = new Promise<string | null>((resolve) => {
    recorder.addListener('recordingStatusUpdate', ({ isFinished, hasError, url }) => {
      if (!isFinished) return;
      resolve(hasError ? null : url);
      stopController.abort();
    });
  });

  await recorder.prepareToRecordAsync();
  if (stopController.signal.aborted) return FAILED_RESULT;
  recorder.record({ forDuration: options.maxDurationSec + NATIVE_LIMIT_MARGIN_SEC });
  // iOS does not report a refused start, as during a call.
  if (!recorder.isRecording) return FAILED_RESULT;

  const durationMs = await monitorRecorder(recorder, options, stopController.signal);
  await recorder.stop();
  // iOS may send no event for an interrupted recorder, although `stop` has closed its file.
  const temporaryUri = await resolveWithin(finishedUri, FINISH_EVENT_TIMEOUT_MS, recorder.uri);
  if (temporaryUri === null || durationMs === 0) return FAILED_RESULT;
  return { status: 'recorded', temporaryUri, durationMs };
}

export function startRecording(
  options: RecordingOptions,
  { session, appState, files }: RecordingDependencies,
): Recording {
  const stopController = new AbortController();
  // The library pauses in the background and would reopen the microphone on return.
  const unsubscribe = appState.subscribe((visibility) => {
    if (visibility === 'background') stopController.abort();
  });

  async function runRecorder(): Promise<RecordingResult> {
    const recorder = createRecorder();
    let result = FAILED_RESULT;
    try {
      result = await captureAudio(recorder, options, stopController);
      return result;
    } finally {
      const { uri } = recorder;
      recorder.release();
      if (result.status === 'failed' && uri) {
        logRejection('deleteTemporaryFile', files.deleteTemporaryFile(uri));
      }
    }
  }

  return {
    stop: () => stopController.abort(),
    result: session
      .runWithRecordingMode(runRecorder)
      .catch((error: unknown) => {
        logFailure('startRecording', error);
        return FAILED_RESULT;
      })
      .finally(unsubscribe),
  };
}
