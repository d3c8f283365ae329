export interface RecordingProgress {
  durationMs: number;
  /** Input level from 0 (silence) to 1. */
  level: number;
}

export type RecordingResult =
  { status: 'recorded'; temporaryUri: string; durationMs: number } | { status: 'failed' };

export interface RecordingOptions {
  maxDurationSec: number;
  onProgress: (progress: RecordingProgress) => void;
}

export interface Recording {
  /** Does nothing after the recording has ended. */
  stop(): void;
  /** Resolves after `stop`, at `maxDurationSec`, on backgrounding or on an interruption. */
  result: Promise<RecordingResult>;
}

export interface ClipStatus {
  state: 'playing' | 'paused' | 'ended' | 'failed';
  positionMs: number;
}

export interface ClipPlayer {
  /** Resumes, or restarts a clip that has ended. */
  play(): void;
  pause(): void;
  release(): void;
}

/** Each name is a file in `assets/sounds`. `whistle` loops until `stop`; the others play once. */
export type SoundName = 'whistle' | 'metronome-beat' | 'timer-alert';

export interface SoundPlayer {
  /** Plays from the start, also in silent mode. Never rejects. */
  play(): Promise<'played' | 'failed'>;
  stop(): void;
  release(): void;
}

/** The only owner of the audio session. */
export interface AudioService {
  /** Requires the microphone permission. A failure to start is reported through `result`. */
  startRecording(options: RecordingOptions): Recording;
  createClipPlayer(uri: string, onStatus: (status: ClipStatus) => void): ClipPlayer;
  createSoundPlayer(name: SoundName): SoundPlayer;
}
