import fc from 'fast-check';

import { listMarkDurationsMs } from '../../../tests/support/torch-log';
import { selectIsLit } from './signal-state';
import { SOS_CYCLE_MS, startSignals } from './test-support/start-signals';

afterEach(() => jest.useRealTimers());

describe('torch', () => {
  test('turns on and stays on when the camera becomes ready after 500 ms', async () => {
    const { device, startLight } = await startSignals({ cameraStartDelayMs: 500 });

    await startLight('flashlight');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(device.log.torchCommands.map((command) => command.isLit)).toEqual([true]);
  });

  test('after Stop at any offset, the last command is off and none follows', async () => {
    const property = fc.asyncProperty(fc.nat(2 * SOS_CYCLE_MS), async (offsetMs) => {
      const { device, signals, startLight } = await startSignals();
      await startLight('strobe');
      await jest.advanceTimersByTimeAsync(offsetMs);

      signals.stopTools(['strobe']);
      const commandsAtStop = [...device.log.torchCommands];
      await jest.advanceTimersByTimeAsync(SOS_CYCLE_MS);

      expect(commandsAtStop.at(-1)?.isLit).toBe(false);
      expect(device.log.torchCommands).toEqual(commandsAtStop);
    });

    await fc.assert(property, { seed: 5, numRuns: 25, examples: [[0], [200], [5_999]] });
  });

  test('never lights after a Stop that precedes the camera becoming ready', async () => {
    const { device, signals, startLight, getNotice } = await startSignals({
      cameraStartDelayMs: 500,
    });
    await startLight('strobe');

    signals.stopTools(['strobe']);
    await jest.advanceTimersByTimeAsync(SOS_CYCLE_MS);

    expect(device.log.torchCommands).toEqual([]);
    expect(getNotice()).toBeNull();
  });

  test('starting one light tool stops the other', async () => {
    const { device, startLight, getRunningTools } = await startSignals();
    await startLight('strobe');

    await startLight('flashlight');
    await jest.advanceTimersByTimeAsync(SOS_CYCLE_MS);

    expect(getRunningTools()).toEqual(['flashlight']);
    expect(device.log.torchCommands.map((command) => command.isLit).at(-1)).toBe(true);
  });

  test.each([{ cameraPermission: 'blocked' }, { hasCamera: false }] as const)(
    'is reported as unavailable with %j',
    async (settings) => {
      const { startLight, getNotice, getRunningTools } = await startSignals(settings);

      await startLight('strobe');

      expect(getNotice()?.title).toBe('Flashlight unavailable');
      expect(getRunningTools()).toEqual([]);
    },
  );

  test.each([100, 200, 400])(
    'with 80 ms of latency and a %d ms unit, a dash stays at least twice a dot',
    async (unitDurationMs) => {
      const edgesMs: number[] = [];
      // Latency on the off edge alone is the worst case: it lengthens a dot the most.
      const setLit = (isLit: boolean) =>
        setTimeout(() => edgesMs.push(performance.now()), isLit ? 0 : 80);
      const torch = {
        TorchHost: () => null,
        openSession: async () => 'ready' as const,
        setLit,
        closeSession: jest.fn(),
      };
      const { signals, startLight } = await startSignals({}, { torch });
      signals.updateMorse({ text: 'A', unitDurationMs });

      await startLight('morse');
      await jest.advanceTimersByTimeAsync(SOS_CYCLE_MS);

      const [dotOnMs = NaN, dotOffMs = NaN, dashOnMs = NaN, dashOffMs = NaN] = edgesMs;
      expect((dashOffMs - dashOnMs) / (dotOffMs - dotOnMs)).toBeGreaterThanOrEqual(2);
    },
  );
});

describe('Morse', () => {
  test('stops and releases the camera at the end of the message', async () => {
    const { device, signals, startLight, getRunningTools } = await startSignals();
    signals.updateMorse({ text: 'E' });

    await startLight('morse');
    await jest.advanceTimersByTimeAsync(200);

    expect(getRunningTools()).toEqual([]);
    expect(device.getState()).toMatchObject({ isCameraSessionOpen: false, keepAwakeCount: 0 });
  });

  test('repeats the message', async () => {
    const { device, signals, startLight } = await startSignals();
    signals.updateMorse({ text: 'T', isRepeating: true });

    await startLight('morse');
    await jest.advanceTimersByTimeAsync(5_000);

    expect(listMarkDurationsMs(device)).toEqual([600, 600, 600]);
  });

  test('stops when the text changes', async () => {
    const { signals, startLight, getRunningTools } = await startSignals();
    signals.updateMorse({ text: 'SOS' });
    await startLight('morse');

    signals.updateMorse({ text: '' });

    expect(getRunningTools()).toEqual([]);
  });

  test('does not start without a playable character', async () => {
    const { signals, startLight, getRunningTools } = await startSignals();
    signals.updateMorse({ text: '救命' });

    await startLight('morse');

    expect(getRunningTools()).toEqual([]);
  });
});

describe('white flash', () => {
  test('keeps a unit of 200 ms when the speed is 100 ms', async () => {
    const { signals } = await startSignals();
    signals.updateMorse({ text: 'H', unitDurationMs: 100 });

    signals.startLight({ tool: 'morse', output: 'screen' });
    await jest.advanceTimersByTimeAsync(199);

    expect(selectIsLit(signals.store.getState())).toBe(true);
  });

  test('uses full brightness and no camera', async () => {
    const { device, startLight } = await startSignals();

    await startLight('strobe', 'screen');

    expect(device.getState()).toMatchObject({ fullBrightnessCount: 1, isCameraSessionOpen: false });
  });

  test('lights at once when it replaces the torch during a long gap', async () => {
    const { signals, startLight } = await startSignals();
    signals.updateDistress({ patternId: 'sixAMinute' });
    await startLight('strobe');
    await jest.advanceTimersByTimeAsync(2_000);

    signals.startLight({ tool: 'strobe', output: 'screen' });

    expect(selectIsLit(signals.store.getState())).toBe(true);
  });

  test('starts a Morse message again when it replaces the torch', async () => {
    const { signals, startLight } = await startSignals();
    signals.updateMorse({ text: 'HELP' });
    await startLight('morse');
    await jest.advanceTimersByTimeAsync(3_000);

    signals.startLight({ tool: 'morse', output: 'screen' });

    expect(signals.store.getState().morseStep?.characterIndex).toBe(0);
  });

  test('restores the brightness afterwards', async () => {
    const { device, signals, startLight } = await startSignals();
    await startLight('strobe', 'screen');

    signals.stopTools(['strobe']);

    expect(device.getState().fullBrightnessCount).toBe(0);
  });
});
