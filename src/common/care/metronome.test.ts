import type { MetronomeMode } from '../../domain/care/metronome-timeline';
import {
  advanceTime,
  getFirst,
  HOUR_MS,
  installFakeClock,
  MINUTE_MS,
  START_TIME,
  startCare,
} from './test-support/start-care';

installFakeClock();

const BEAT_MS = MINUTE_MS / 110;

async function startBeat(mode: MetronomeMode, ...parameters: Parameters<typeof startCare>) {
  const care = await startCare(...parameters);
  care.metronome.startBeat('fa-cpr-adult', mode);
  function listBeatOffsets() {
    const beatTimes = care.listSoundTimes('metronome-beat');
    return beatTimes.map((atMs) => atMs - getFirst(beatTimes));
  }
  return { ...care, listBeatOffsets };
}

test('plays 110 beats a minute without drift, through the swap prompts', async () => {
  const care = await startBeat('continuous');

  await advanceTime(5 * MINUTE_MS - 1);

  const errorsMs = care.listBeatOffsets().map((offsetMs, index) => offsetMs - index * BEAT_MS);
  expect(errorsMs).toHaveLength(550);
  expect(Math.max(...errorsMs.map(Math.abs))).toBeLessThan(2);
});

test('pauses for 5 seconds after 30 beats, then resumes by itself', async () => {
  const care = await startBeat('cycles');

  await advanceTime(25_000);

  expect(care.listBeatOffsets().slice(29, 31)).toEqual([
    Math.ceil(29 * BEAT_MS),
    Math.ceil(30 * BEAT_MS + 5_000),
  ]);
});

test('stops pausing when the mode changes to continuous', async () => {
  const care = await startBeat('cycles');

  care.metronome.setMode('continuous');
  await advanceTime(31 * BEAT_MS);

  expect(care.metronome.state.getState().step?.phase).toBe('compression');
});

test.each([
  [119, false],
  [121, true],
  [140, false],
  [241, true],
])('at %i seconds, isSwapDue is %s', async (seconds, expected) => {
  const care = await startBeat('continuous');

  await advanceTime(seconds * 1000);

  expect(care.metronome.state.getState().isSwapDue).toBe(expected);
});

test('continues the haptics when audio fails', async () => {
  const care = await startBeat('continuous', { isAudioWorking: false });

  await advanceTime(MINUTE_MS - 1);

  expect(care.device.log.hapticEffects).toHaveLength(110);
  expect(care.metronome.state.getState().isSoundFailing).toBe(true);
});

test('resumes after the dialer with its elapsed time', async () => {
  const care = await startBeat('continuous');
  await care.services.dialer.openDialer('120');
  await advanceTime(MINUTE_MS);

  care.device.closeSystemScreen();
  await advanceTime(1_200);

  expect(care.listBeatOffsets()).toHaveLength(4);
  expect(care.metronome.state.getState().session?.startedAt).toBe(START_TIME);
});

test('does not resume after hours in the background', async () => {
  const care = await startBeat('continuous');
  care.device.setState({ visibility: 'background' });
  await advanceTime(3 * HOUR_MS);

  care.device.setState({ visibility: 'foreground' });

  expect(care.metronome.state.getState().session).toBeNull();
});

test('records "CPR started" once, however often it is started', async () => {
  const care = await startBeat('continuous');
  await advanceTime(MINUTE_MS);
  care.metronome.stopBeat();

  care.metronome.startBeat('fa-cpr-child', 'cycles');

  expect(care.listCurrentEvents()).toMatchObject([{ kind: 'cprStarted', occurredAt: START_TIME }]);
});

test('ignores a stop that is the second half of a double tap', async () => {
  const care = await startBeat('continuous');
  await advanceTime(200);

  care.metronome.stopBeat();

  expect(care.metronome.state.getState().session).not.toBeNull();
});

test('plays no beat after a stop', async () => {
  const care = await startBeat('continuous');
  await advanceTime(1_000);

  care.metronome.stopBeat();
  await advanceTime(MINUTE_MS);

  expect(care.listBeatOffsets()).toHaveLength(2);
});

test('keeps the screen awake until it is stopped', async () => {
  const care = await startBeat('continuous');
  await advanceTime(1_000);
  expect(care.device.getState().keepAwakeCount).toBe(1);

  care.metronome.stopBeat();

  expect(care.device.getState().keepAwakeCount).toBe(0);
});
