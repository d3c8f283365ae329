import { type AudioSource, type AudioStatus, createAudioPlayer } from 'expo-audio';

import { logFailure, logRejection } from '../utils/log-failure';
import type { AudioSession } from './audio-session';

interface PlaybackOptions {
  source: AudioSource;
  session: AudioSession;
  isLooping: boolean;
  updateIntervalMs: number;
  onStatus?: (status: AudioStatus) => void;
}

/** A native player that sounds only between `play` and `pause`, and rewinds at its end. */
interface Playback {
  /** A request that a later call supersedes also resolves to `played`. */
  play(): Promise<'played' | 'failed'>;
  pause(): void;
  /** Pauses, and seeks to the start unless the player is already there. */
  rewind(): void;
  release(): void;
}

export function createPlayback(options: PlaybackOptions): Playback {
  const { source, session, isLooping, updateIntervalMs, onStatus } = options;
  // By default, iOS deactivates the session under a recorder or speech when a player stops.
  const player = createAudioPlayer(source, {
    updateInterval: updateIntervalMs,
    keepAudioSessionActive: true,
  });
  player.loop = isLooping;
  player.volume = 1;
  const subscription = player.addListener('playbackStatusUpdate', handleStatus);

  let playRequest: symbol | null = null;
  let pendingSeek: Promise<void> | null = null;
  let isAtStart = true;
  let hasFailed = false;
  let isReleased = false;

  function handleStatus(status: AudioStatus): void {
    if (status.playing && !playRequest) return pause();
    if (status.error) hasFailed = true;
    // A finish event can arrive after the next `play` has already rewound the player.
    if (status.didJustFinish && !isAtStart) rewind();
    onStatus?.(status);
  }

  function pause(): void {
    playRequest = null;
    if (isReleased) return;
    // After backgrounding or an interruption, the library resumes a player that was playing, even
    // if it was paused since. Muting keeps it silent until `handleStatus` pauses it again.
    player.muted = true;
    player.pause();
  }

  function rewind(): void {
    playRequest = null;
    if (isAtStart || isReleased) return;
    // Android restarts a finished player on a seek unless it is paused first.
    pause();
    isAtStart = true;
    // The default tolerance on iOS is unlimited.
    pendingSeek = player.seekTo(0, 0, 0);
    logRejection('AudioPlayer.seekTo', pendingSeek);
  }

  async function play(): Promise<'played' | 'failed'> {
    if (isReleased || hasFailed) return 'failed';
    const request = Symbol();
    playRequest = request;
    await Promise.allSettled([session.preparePlayback(), pendingSeek]);
    if (playRequest !== request) return 'played';

    try {
      player.muted = false;
      // Throws on iOS when the session cannot be activated, as during a call.
      player.play();
      isAtStart = false;
      return 'played';
    } catch (error) {
      logFailure('AudioPlayer.play', error);
      playRequest = null;
      return 'failed';
    }
  }

  function release(): void {
    if (isReleased) return;
    pause();
    isReleased = true;
    subscription.remove();
    // `remove` only unregisters the player; `release` frees it, and every later call would throw.
    player.remove();
    player.release();
  }

  return { play, pause, rewind, release };
}
