import type {
  AudioService,
  ClipPlayer,
  ClipStatus,
  Recording,
  RecordingOptions,
  RecordingResult,
  SoundName,
  SoundPlayer,
} from '../../src/services/audio';
import type { FakeDevice } from './fake-device';
import { createTemporaryFile, type FakeDisk } from './fake-disk';

const PROGRESS_INTERVAL_MS = 100;

export function createClipContent(durationMs: number): string {
  return `data:audio/mp4,${durationMs}`;
}

function startRecording(device: FakeDevice, disk: FakeDisk, options: RecordingOptions): Recording {
  const { isAudioWorking, microphonePermission } = device.getState();
  if (!isAudioWorking || microphonePermission !== 'granted') {
    return { stop: () => undefined, result: Promise.resolve({ status: 'failed' }) };
  }

  let durationMs = 0;
  const stopRecording = (): void => device.setState({ isRecording: false });
  device.setState({ isRecording: true });
  const timer = setInterval(() => {
    durationMs += PROGRESS_INTERVAL_MS;
    const level = Math.abs(Math.sin(durationMs / 310) * Math.cos(durationMs / 1130));
    options.onProgress({ durationMs, level });
    if (durationMs >= options.maxDurationSec * 1000) stopRecording();
  }, PROGRESS_INTERVAL_MS);

  async function finishRecording(): Promise<RecordingResult> {
    await device.waitUntil((state) => !state.isRecording || state.visibility === 'background');
    clearInterval(timer);
    stopRecording();
    const temporaryUri = createTemporaryFile(disk, 'm4a', createClipContent(durationMs));
    return { status: 'recorded', temporaryUri, durationMs };
  }

  return { stop: stopRecording, result: finishRecording() };
}

function createClipPlayer(
  device: FakeDevice,
  uri: string,
  onStatus: (status: ClipStatus) => void,
): ClipPlayer {
  const [, durationText, directory] = /^data:audio\/mp4,(\d+)#([^/]+)/.exec(uri) ?? [];
  let positionMs = 0;
  let timer: ReturnType<typeof setInterval> | undefined;

  function advancePosition(): void {
    positionMs += PROGRESS_INTERVAL_MS;
    if (positionMs < Number(durationText)) return onStatus({ state: 'playing', positionMs });
    clearInterval(timer);
    onStatus({ state: 'ended', positionMs });
    positionMs = 0;
  }

  return {
    play() {
      const { isAudioWorking, documentDirectory } = device.getState();
      clearInterval(timer);
      if (!isAudioWorking || directory !== documentDirectory) {
        return onStatus({ state: 'failed', positionMs });
      }
      timer = setInterval(advancePosition, PROGRESS_INTERVAL_MS);
      onStatus({ state: 'playing', positionMs });
    },
    pause() {
      clearInterval(timer);
      onStatus({ state: 'paused', positionMs });
    },
    release: () => clearInterval(timer),
  };
}

function createSoundPlayer(device: FakeDevice, name: SoundName): SoundPlayer {
  function setSounding(isWhistleSounding: boolean): void {
    if (name === 'whistle') device.setState({ isWhistleSounding });
  }

  return {
    async play() {
      if (!device.getState().isAudioWorking) return 'failed';
      device.log.playedSounds.push({ name, atMs: performance.now() });
      setSounding(true);
      return 'played';
    },
    stop: () => setSounding(false),
    release: () => setSounding(false),
  };
}

export function createFakeAudio(device: FakeDevice, disk: FakeDisk): AudioService {
  return {
    startRecording: (options) => startRecording(device, disk, options),
    createClipPlayer: (uri, onStatus) => createClipPlayer(device, uri, onStatus),
    createSoundPlayer: (name) => createSoundPlayer(device, name),
  };
}
