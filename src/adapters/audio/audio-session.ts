import { type AudioMode, setAudioModeAsync } from 'expo-audio';

import { logFailure } from '../utils/log-failure';
import { createTaskQueue } from '../utils/task-queue';

// iOS resets every omitted field, so the mode is always complete. With `mixWithOthers` the session
// can stay active without silencing other apps, and sounds do not compete with speech for focus.
const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'mixWithOthers',
  allowsRecording: false,
  allowsBackgroundRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

export interface AudioSession {
  /** Never rejects: sound outside silent mode is better than none. The next call retries. */
  preparePlayback(): Promise<void>;
  /** Allows recording while `task` runs. */
  runWithRecordingMode<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createAudioSession(): AudioSession {
  const enqueueTask = createTaskQueue();
  let recordingCount = 0;
  let appliedMode: AudioMode | null = null;

  // On iOS, `allowsRecording: false` stops a running recorder, so playback keeps the current need.
  async function applyMode(): Promise<void> {
    const mode = { ...PLAYBACK_MODE, allowsRecording: recordingCount > 0 };
    if (mode.allowsRecording === appliedMode?.allowsRecording) return;
    appliedMode = null;
    await setAudioModeAsync(mode);
    appliedMode = mode;
  }

  function preparePlayback(): Promise<void> {
    return enqueueTask(applyMode).catch((error: unknown) => logFailure('setAudioModeAsync', error));
  }

  return {
    preparePlayback,

    async runWithRecordingMode(task) {
      recordingCount += 1;
      try {
        await enqueueTask(applyMode);
        return await task();
      } finally {
        recordingCount -= 1;
        await preparePlayback();
      }
    },
  };
}
