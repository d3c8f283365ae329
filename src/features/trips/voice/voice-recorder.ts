import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MediaStore } from '../../../database/media-store';
import { createDoubleTapFilter } from '../../../domain/double-tap';
import { summarizeLevels, WAVEFORM_BAR_COUNT } from '../../../domain/trips/waveform';
import type { Recording, RecordingProgress } from '../../../services/audio';
import type { Services } from '../../../services/services';

export const MAX_RECORDING_SEC = 300;

interface RecorderState {
  status: 'idle' | 'starting' | 'recording';
  durationMs: number;
  /** The latest input levels, from 0 to 100, for the live meter. */
  recentLevels: number[];
  isMicrophoneDenied: boolean;
  /** How the last recording ended, when the user did not stop it. */
  notice: 'failed' | 'limitReached' | 'interrupted' | null;
}

export interface VoiceRecorder {
  state: StoreApi<RecorderState>;
  /** Resolves when the clip has been saved. `confirmStart` runs after the permission request. */
  recordClip(confirmStart: () => Promise<boolean>): Promise<void>;
  /** Saves a running recording, and cancels one that has not started. */
  stopRecording(): void;
  /** `stopRecording`, unless the press is the second of a double tap. */
  handleStopPress(): void;
  refreshPermission(): Promise<void>;
}

const SILENT_LEVELS: number[] = Array(WAVEFORM_BAR_COUNT).fill(0);

export function createVoiceRecorder(
  { audio, display, haptics, ids, permissions }: Services,
  mediaStore: MediaStore,
  tripId: string,
): VoiceRecorder {
  const state = createStore<RecorderState>(() => ({
    status: 'idle',
    durationMs: 0,
    recentLevels: SILENT_LEVELS,
    isMicrophoneDenied: false,
    notice: null,
  }));
  let recording: Recording | null = null;
  let isStopRequested = false;
  const acceptPress = createDoubleTapFilter();

  function stopRecording(): void {
    isStopRequested = true;
    recording?.stop();
  }

  async function requestMicrophone(): Promise<boolean> {
    const isGranted = (await permissions.requestPermission('microphone')) === 'granted';
    state.setState({ isMicrophoneDenied: !isGranted });
    return isGranted;
  }

  function getEndNotice(durationMs: number): RecorderState['notice'] {
    if (durationMs >= MAX_RECORDING_SEC * 1000) return 'limitReached';
    return isStopRequested ? null : 'interrupted';
  }

  async function captureClip(): Promise<void> {
    const occurredAt = Date.now();
    const levels: number[] = [];
    function handleProgress({ durationMs, level }: RecordingProgress): void {
      levels.push(level);
      const recentLevels = [...state.getState().recentLevels.slice(1), Math.round(level * 100)];
      state.setState({ durationMs, recentLevels });
    }

    state.setState({ status: 'recording', durationMs: 0, recentLevels: SILENT_LEVELS });
    haptics.playEffect('impact');
    const releaseKeepAwake = display.requestKeepAwake();
    recording = audio.startRecording({
      maxDurationSec: MAX_RECORDING_SEC,
      onProgress: handleProgress,
    });
    const result = await recording.result;
    releaseKeepAwake();
    recording = null;
    if (result.status === 'failed') return state.setState({ status: 'idle', notice: 'failed' });

    const notice = getEndNotice(result.durationMs);
    const entry = {
      kind: 'voice' as const,
      id: ids.createUuid(),
      occurredAt,
      durationSec: Math.max(1, Math.round(result.durationMs / 1000)),
      levels: summarizeLevels(levels),
    };
    const isSaved = await mediaStore.saveMedia([
      { tripId, temporaryUri: result.temporaryUri, entry },
    ]);
    haptics.playEffect(isSaved ? 'success' : 'alert');
    state.setState({ status: 'idle', notice: isSaved ? notice : null });
  }

  return {
    state,
    async recordClip(confirmStart) {
      if (state.getState().status !== 'idle' || !acceptPress()) return;
      isStopRequested = false;
      state.setState({ status: 'starting', notice: null });
      const canStart = (await requestMicrophone()) && (await confirmStart()) && !isStopRequested;
      if (canStart) await captureClip();
      else state.setState({ status: 'idle' });
    },
    stopRecording,
    handleStopPress() {
      if (acceptPress()) stopRecording();
    },
    async refreshPermission() {
      const status = await permissions.getStatus('microphone');
      // Android reports `requestable` after a denial too, so that status proves nothing.
      if (status !== 'requestable') state.setState({ isMicrophoneDenied: status !== 'granted' });
    },
  };
}
