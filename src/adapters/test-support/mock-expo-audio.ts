// Models expo-audio 57: AudioModule, AudioPlayer and AudioRecorder in Swift and Kotlin.
import { createNativeError, IS_IOS } from './platform';

type Listener = (event: Record<string, unknown>) => void;

export const { RecordingPresets } = jest.requireActual('expo-audio/build/RecordingConstants');

function createDevice() {
  return {
    mode: {} as Record<string, unknown>,
    players: [] as MockPlayer[],
    recorders: [] as MockRecorder[],
    isInCall: false,
    doesStopFail: false,
  };
}

export const device = createDevice();

export function resetDevice(): void {
  Object.assign(device, createDevice());
  setAudioModeAsync.mockClear();
}

export const setAudioModeAsync = jest.fn(async (mode: Record<string, unknown>) => {
  device.mode = mode;
  if (IS_IOS && !mode.allowsRecording) device.recorders.forEach((recorder) => recorder.finish());
});

class MockSharedObject {
  isReleased = false;
  private readonly listeners = new Set<Listener>();

  addListener(_eventName: string, listener: Listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** Native events reach JavaScript asynchronously. */
  emit(event: Record<string, unknown>): void {
    queueMicrotask(() => this.listeners.forEach((listener) => listener(event)));
  }

  checkAlive(): void {
    if (this.isReleased) throw new Error('Cannot use a shared object that was released');
  }
}

class MockPlayer extends MockSharedObject {
  loop = false;
  muted = false;
  volume = 1;
  playing = false;
  currentTime = 0;
  seekCount = 0;
  options: Record<string, unknown> = {};
  private hasEnded = false;
  private playWhenReady = false;

  get isAudible(): boolean {
    return this.playing && !this.muted;
  }

  emitStatus(overrides: Record<string, unknown> = {}): void {
    const { playing, currentTime } = this;
    this.emit({ playing, currentTime, didJustFinish: false, error: null, ...overrides });
  }

  play(): void {
    this.checkAlive();
    if (device.isInCall) throw createNativeError('ERR_UNEXPECTED');
    this.playWhenReady = true;
    // A finished player stays at its end until it is sought.
    this.playing = !this.hasEnded;
    this.emitStatus();
  }

  pause(): void {
    this.checkAlive();
    this.playWhenReady = false;
    this.playing = false;
    this.emitStatus();
  }

  async seekTo(seconds: number): Promise<void> {
    this.checkAlive();
    this.seekCount += 1;
    this.currentTime = seconds;
    this.hasEnded = false;
    if (!IS_IOS) this.playing = this.playWhenReady;
    this.emitStatus();
  }

  reachEnd(durationSec: number): void {
    Object.assign(this, { playing: false, hasEnded: true, currentTime: durationSec });
    this.emitStatus({ didJustFinish: true });
  }

  remove(): void {
    this.checkAlive();
  }

  release(): void {
    this.isReleased = true;
    this.playing = false;
  }
}

export function createAudioPlayer(_source: unknown, options: Record<string, unknown>): MockPlayer {
  const player = Object.assign(new MockPlayer(), { options });
  device.players.push(player);
  return player;
}

class MockRecorder extends MockSharedObject {
  uri = 'file:///cache/recording.m4a';
  isRecording = false;
  metering = -30;
  options: Record<string, unknown>;
  private startedAt: number | null = null;

  constructor(options: Record<string, unknown>) {
    super();
    this.options = options;
    device.recorders.push(this);
  }

  async prepareToRecordAsync(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, 50));
  }

  record({ forDuration }: { forDuration: number }): void {
    if (device.isInCall && !IS_IOS) throw createNativeError('ERR_UNEXPECTED');
    if (device.isInCall || (IS_IOS && !device.mode.allowsRecording)) return;
    this.isRecording = true;
    this.startedAt = Date.now();
    setTimeout(() => this.finish(), forDuration * 1000);
  }

  getStatus() {
    this.checkAlive();
    const durationMillis = this.startedAt === null ? 0 : Date.now() - this.startedAt;
    return { durationMillis, metering: this.metering };
  }

  finish(): void {
    if (this.startedAt === null) return;
    this.isRecording = false;
    this.startedAt = null;
    const hasError = device.doesStopFail;
    this.emit({ isFinished: true, hasError, url: hasError ? null : this.uri });
  }

  async stop(): Promise<void> {
    this.finish();
  }

  release(): void {
    this.isReleased = true;
    this.isRecording = false;
  }
}

export const AudioModule = { AudioRecorder: MockRecorder };
