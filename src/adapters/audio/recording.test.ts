import { createFakeAppState } from '../test-support/fake-app-state';
import { device, resetDevice } from '../test-support/mock-expo-audio';
import { IS_IOS } from '../test-support/platform';
import { createAudioService } from './audio';
import { createAudioSession } from './audio-session';

jest.mock('expo-audio', () => jest.requireActual('../test-support/mock-expo-audio'));

const PREPARE_DURATION_MS = 50;
const TEMPORARY_URI = 'file:///cache/recording.m4a';

async function recordFor(durationMs: number) {
  const appState = createFakeAppState();
  const files = { deleteTemporaryFile: jest.fn().mockResolvedValue(undefined) };
  const audio = createAudioService({ session: createAudioSession(), appState, files });
  const onProgress = jest.fn();
  const recording = audio.startRecording({ maxDurationSec: 30, onProgress });
  await jest.advanceTimersByTimeAsync(PREPARE_DURATION_MS + durationMs);
  return { audio, appState, files, onProgress, recording, recorder: device.recorders[0] };
}

function buildRecordedResult(durationMs: number) {
  return { status: 'recorded', temporaryUri: TEMPORARY_URI, durationMs };
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  jest.spyOn(console, 'warn').mockImplementation();
  resetDevice();
});

test('records AAC with the options of the platform', async () => {
  const { recorder } = await recordFor(0);

  expect(recorder.options).toMatchObject({
    extension: '.m4a',
    isMeteringEnabled: true,
    outputFormat: IS_IOS ? 'aac ' : 'mpeg4',
  });
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [0, 1],
])('reports %i dB as level %d', async (decibels, level) => {
  const { recorder, onProgress } = await recordFor(0);
  recorder.metering = decibels;

  await jest.advanceTimersByTimeAsync(100);

  expect(onProgress).toHaveBeenLastCalledWith({ durationMs: 100, level });
});

test('returns the duration at the moment of stop', async () => {
  const { recording } = await recordFor(1_230);

  recording.stop();

  expect(await recording.result).toEqual(buildRecordedResult(1_230));
});

test('releases the recorder and restores the playback mode', async () => {
  const { recording, recorder } = await recordFor(1_000);

  recording.stop();
  await recording.result;

  expect(recorder.isReleased).toBe(true);
  expect(device.mode).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
});

test('saves the clip at maxDurationSec', async () => {
  const { recording } = await recordFor(30_000);

  expect(await recording.result).toEqual(buildRecordedResult(30_000));
});

test('saves the clip when the app enters the background', async () => {
  const { recording, appState } = await recordFor(20_000);

  appState.setVisibility('background');

  expect(await recording.result).toEqual(buildRecordedResult(20_000));
});

test('saves the clip when an interruption pauses the recorder without an event', async () => {
  const { recording, recorder } = await recordFor(20_000);

  recorder.isRecording = false;
  await jest.advanceTimersByTimeAsync(100);

  expect(await recording.result).toEqual(buildRecordedResult(20_100));
});

test('keeps the last duration when the recorder stops by itself', async () => {
  const { recording, recorder } = await recordFor(20_000);

  recorder.finish();

  expect(await recording.result).toEqual(buildRecordedResult(20_000));
});

test('saves the clip when no finish event follows stop', async () => {
  const { recording, recorder } = await recordFor(1_000);
  jest.spyOn(recorder, 'emit').mockImplementation();

  recording.stop();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(await recording.result).toEqual(buildRecordedResult(1_000));
});

test('continues while a sound plays', async () => {
  const { audio, recorder } = await recordFor(1_000);

  await audio.createSoundPlayer('timer-alert').play();

  expect(recorder.isRecording).toBe(true);
});

test('fails and deletes the file when the finish event has an error', async () => {
  const { recording, files } = await recordFor(1_000);
  device.doesStopFail = true;

  recording.stop();

  expect(await recording.result).toEqual({ status: 'failed' });
  expect(files.deleteTemporaryFile).toHaveBeenCalledWith(TEMPORARY_URI);
});

test('fails and releases the recorder when the microphone is busy', async () => {
  device.isInCall = true;

  const { recording, recorder } = await recordFor(0);

  expect(await recording.result).toEqual({ status: 'failed' });
  expect(recorder.isReleased).toBe(true);
});

test('never opens the microphone when stopped during preparation', async () => {
  const { recording, recorder } = await recordFor(-PREPARE_DURATION_MS / 2);
  const record = jest.spyOn(recorder, 'record');

  recording.stop();
  await jest.advanceTimersByTimeAsync(PREPARE_DURATION_MS);

  expect(await recording.result).toEqual({ status: 'failed' });
  expect(record).not.toHaveBeenCalled();
});
