import type { SoundName, SoundPlayer } from '../../services/audio';
import type { AudioSession } from './audio-session';
import { createPlayback } from './playback';

const SOUND_ASSETS: Record<SoundName, number> = {
  whistle: require('../../../assets/sounds/whistle.wav'),
  'metronome-beat': require('../../../assets/sounds/metronome-beat.wav'),
  'timer-alert': require('../../../assets/sounds/timer-alert.wav'),
};

const STATUS_INTERVAL_MS = 1_000;

/** Loads the file now and rewinds after each use, so that `play` has no slow native step. */
export function createSoundPlayer(name: SoundName, session: AudioSession): SoundPlayer {
  const isLooping = name === 'whistle';
  const playback = createPlayback({
    source: SOUND_ASSETS[name],
    session,
    isLooping,
    updateIntervalMs: STATUS_INTERVAL_MS,
  });

  // The whistle is a steady tone with no audible start, and a seek would delay its next edge.
  if (isLooping) return { play: playback.play, stop: playback.pause, release: playback.release };

  return {
    play() {
      playback.rewind();
      return playback.play();
    },
    stop: playback.rewind,
    release: playback.release,
  };
}
