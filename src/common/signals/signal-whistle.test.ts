import { SOS_CYCLE_MS, startSignals } from './test-support/start-signals';

afterEach(() => jest.useRealTimers());

test('sounds in step with the strobe', async () => {
  const { device, signals, startLight } = await startSignals();
  await startLight('strobe');

  signals.startWhistle();

  for (let elapsedMs = 0; elapsedMs < SOS_CYCLE_MS; elapsedMs += 100) {
    expect(device.getState().isWhistleSounding).toBe(device.getState().isTorchLit);
    await jest.advanceTimersByTimeAsync(100);
  }
});

test('sounds at once when it joins the strobe during a long gap', async () => {
  const { device, signals, startLight } = await startSignals();
  signals.updateDistress({ patternId: 'sixAMinute' });
  await startLight('strobe');
  await jest.advanceTimersByTimeAsync(2_000);

  signals.startWhistle();

  expect(device.getState().isWhistleSounding).toBe(true);
});

test('leaves the flashlight steady', async () => {
  const { device, signals, startLight } = await startSignals();
  await startLight('flashlight');

  signals.startWhistle();
  await jest.advanceTimersByTimeAsync(SOS_CYCLE_MS - 1);

  expect(device.log.playedSounds).toHaveLength(9);
  expect(device.log.torchCommands).toHaveLength(1);
});

test('is silent after Stop during a blast', async () => {
  const { device, signals } = await startSignals();
  signals.startWhistle();

  signals.stopTools(['whistle']);

  expect(device.getState().isWhistleSounding).toBe(false);
});

test('reports an audio failure while the strobe continues', async () => {
  const app = await startSignals({ isAudioWorking: false });
  await app.startLight('strobe');

  app.signals.startWhistle();
  await jest.advanceTimersByTimeAsync(0);

  expect(app.getNotice()?.title).toBe('Whistle unavailable');
  expect(app.getRunningTools()).toEqual(['strobe']);
});
