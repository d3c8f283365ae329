import type { AudioStatus } from 'expo-audio';

import type { ClipPlayer, ClipStatus } from '../../services/audio';
import type { AudioSession } from './audio-session';
import { createPlayback } from './playback';

const STATUS_INTERVAL_MS = 100;

export function createClipPlayer(
  uri: string,
  onStatus: (status: ClipStatus) => void,
  session: AudioSession,
): ClipPlayer {
  let lastStatus: ClipStatus = { state: 'paused', positionMs: 0 };
  let isReleased = false;

  function reportState(state: ClipStatus['state'], positionMs = lastStatus.positionMs): void {
    if (isReleased) return;
    lastStatus = { state, positionMs };
    onStatus(lastStatus);
  }

  function handleNativeStatus(status: AudioStatus): void {
    const positionMs = Math.round(status.currentTime * 1000);
    if (status.error) reportState('failed');
    else if (status.didJustFinish) reportState('ended', positionMs);
    else if (status.playing) reportState('playing', positionMs);
    // Loading and rewinding also emit `playing: false`; only a change from playing is a pause.
    else if (lastStatus.state === 'playing') reportState('paused', positionMs);
  }

  const playback = createPlayback({
    source: { uri },
    session,
    isLooping: false,
    updateIntervalMs: STATUS_INTERVAL_MS,
    onStatus: handleNativeStatus,
  });

  return {
    play() {
      void playback.play().then((result) => {
        if (result === 'failed') reportState('failed');
      });
    },

    pause() {
      playback.pause();
      if (lastStatus.state !== 'failed') reportState('paused');
    },

    release() {
      isReleased = true;
      playback.release();
    },
  };
}
