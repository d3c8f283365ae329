import { listMarkDurationsMs } from '../../../tests/support/torch-log';
import { SOS_CYCLE_MS, startSignals } from './test-support/start-signals';

afterEach(() => jest.useRealTimers());

test('keeps the screen awake during a signal', async () => {
  const { device, signals } = await startSignals();

  signals.startWhistle();

  expect(device.getState().keepAwakeCount).toBe(1);
});

test('suggests saving when the level falls to 15%', async () => {
  const { device, startLight, getNotice } = await startSignals({ batteryPercent: 16 });
  await startLight('strobe');
  expect(getNotice()).toBeNull();

  device.setState({ batteryPercent: 15 });
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getNotice()).toMatchObject({
    title: 'Battery at 15%',
    message: expect.stringContaining('charge for a call'),
  });
});

test('never stops or slows a signal by itself', async () => {
  const { device, startLight } = await startSignals({ batteryPercent: 1 });

  await startLight('strobe');
  await jest.advanceTimersByTimeAsync(10 * SOS_CYCLE_MS);

  expect(listMarkDurationsMs(device)).toHaveLength(90);
});

test('saving mode rests after a burst of three cycles', async () => {
  const { device, signals, startLight } = await startSignals();
  signals.updateDistress({ isBatterySaving: true });

  await startLight('strobe');
  await jest.advanceTimersByTimeAsync(10 * SOS_CYCLE_MS);

  expect(listMarkDurationsMs(device)).toHaveLength(27);
});
