import type { DeviceSettings } from '../../../../dev/fakes/device-settings';
import { createFakePhone } from '../../../../tests/support/fake-phone';
import {
  seedTrip,
  selectColumn,
  startDatabase,
} from '../../../database/test-support/trip-builders';
import { createVoiceRecorder } from './voice-recorder';

async function runRecording(
  durationMs: number,
  settings: Partial<DeviceSettings> = {},
  isConfirmed = true,
) {
  const app = await startDatabase(
    await createFakePhone({ microphonePermission: 'granted', ...settings }),
  );
  await seedTrip(app.database);
  jest.useFakeTimers();
  const recorder = createVoiceRecorder(app.services, app.mediaStore, 'trip');
  const completion = recorder.recordClip(async () => isConfirmed);
  await jest.advanceTimersByTimeAsync(0);
  jest.advanceTimersByTime(durationMs);
  const listDurations = () => selectColumn(app.disk, 'SELECT duration_sec FROM trip_entries');
  return { ...app, recorder, completion, listDurations };
}

afterEach(() => {
  jest.useRealTimers();
});

test('keeps the screen awake only while recording', async () => {
  const { device, recorder, completion } = await runRecording(1000);
  const countWhileRecording = device.getState().keepAwakeCount;

  recorder.stopRecording();
  await completion;

  expect([countWhileRecording, device.getState().keepAwakeCount]).toEqual([1, 0]);
});

test.each([
  ['backgrounding', { visibility: 'background' as const }],
  ['a call', { isRecording: false }],
])('saves a clip that %s interrupts at 20 seconds', async (_, interruption) => {
  const { device, completion, listDurations } = await runRecording(20_000);

  device.setState(interruption);
  await completion;

  expect(listDurations()).toEqual([20]);
});

test('saves the clip at the 5-minute limit', async () => {
  const { recorder, completion, listDurations } = await runRecording(300_000);

  await completion;

  expect(listDurations()).toEqual([300]);
  expect(recorder.state.getState().notice).toBe('limitReached');
});

test('stores the recorded levels', async () => {
  const { disk, recorder, completion } = await runRecording(5000);

  recorder.stopRecording();
  await completion;

  const [levels] = selectColumn(disk, 'SELECT levels FROM trip_entries');
  expect(new Set(JSON.parse(String(levels))).size).toBeGreaterThan(10);
});

test('keeps the clip for a retry when its save fails', async () => {
  const { device, mediaStore, recorder, completion, listDurations } = await runRecording(4000);
  device.setState({ storage: 'full' });
  recorder.stopRecording();
  await completion;
  device.setState({ storage: 'working' });

  await mediaStore.retryFailedSaves();

  expect(listDurations()).toEqual([4]);
});

test('does not record when the user keeps a signal sounding', async () => {
  const { device } = await runRecording(0, {}, false);

  expect(device.getState().isRecording).toBe(false);
});

test('does not record after a stop during the permission dialog', async () => {
  const { device, recorder, completion, listDurations } = await runRecording(0, {
    microphonePermission: 'requestable',
  });

  recorder.stopRecording();
  device.closeSystemScreen(true);
  await completion;

  expect(listDurations()).toEqual([]);
});

test('reports a recorder that fails to start', async () => {
  const { recorder } = await runRecording(0, { isAudioWorking: false });

  expect(recorder.state.getState()).toMatchObject({ status: 'idle', notice: 'failed' });
});

test('keeps recording when a double tap on "Record voice" lands on Stop', async () => {
  const { device, recorder } = await runRecording(200);

  recorder.handleStopPress();

  expect(device.getState().isRecording).toBe(true);
});

test.each([
  [200, false],
  [600, true],
])(
  'for a tap on "Record voice" %i ms after Stop, recording is %s',
  async (delayMs, isRecordingExpected) => {
    const { device, recorder, completion } = await runRecording(3000);
    recorder.handleStopPress();
    await completion;
    jest.advanceTimersByTime(delayMs);

    void recorder.recordClip(async () => true);
    await jest.advanceTimersByTimeAsync(0);

    expect(device.getState().isRecording).toBe(isRecordingExpected);
  },
);
