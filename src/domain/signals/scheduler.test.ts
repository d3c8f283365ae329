import { playTimeline } from './scheduler';

const STEPS = [
  { name: 'a', durationMs: 200 },
  { name: 'b', durationMs: 200 },
  { name: 'c', durationMs: 600 },
];

let stallMs = 0;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  stallMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => Date.now() + stallMs);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Advances the clock without running timers, so that the pending timer fires late. */
function stallEventLoop(durationMs: number) {
  stallMs += durationMs;
}

function startPlayback(isRepeating = true) {
  const edges: string[] = [];
  const stop = playTimeline(
    { steps: STEPS, isRepeating },
    {
      onStep: ({ name }) => edges.push(`${name}@${performance.now()}`),
      onEnd: () => edges.push(`end@${performance.now()}`),
    },
  );
  return { edges, stop };
}

test('repeats the steps at their scheduled times', () => {
  const { edges } = startPlayback();

  jest.advanceTimersByTime(1_200);

  expect(edges).toEqual(['a@0', 'b@200', 'c@400', 'a@1000', 'b@1200']);
});

test('ends after the last step of a timeline that does not repeat', () => {
  const { edges } = startPlayback(false);

  jest.advanceTimersByTime(5_000);

  expect(edges).toEqual(['a@0', 'b@200', 'c@400', 'end@1000']);
});

test('does not carry the latency of one edge into the next', () => {
  const { edges } = startPlayback();

  stallEventLoop(30);
  jest.advanceTimersByTime(400);

  expect(edges).toEqual(['a@0', 'b@230', 'c@400']);
});

test('skips the steps that a stall missed', () => {
  const { edges } = startPlayback();

  stallEventLoop(10_300);
  jest.advanceTimersByTime(700);

  expect(edges).toEqual(['a@0', 'c@10500', 'a@11000']);
});

test('skips a step that is almost over, so that two edges never come in a burst', () => {
  const { edges } = startPlayback();

  stallEventLoop(190);
  jest.advanceTimersByTime(300);

  expect(edges).toEqual(['a@0', 'c@400']);
});

test('waits again when a timer fires early', () => {
  const { edges } = startPlayback();

  stallEventLoop(-5);
  jest.advanceTimersByTime(300);

  expect(edges).toEqual(['a@0', 'b@200']);
});

test('reports nothing after it is stopped from inside onStep', () => {
  const onStep = jest.fn(({ name }) => name === 'b' && stop());
  const stop = playTimeline({ steps: STEPS, isRepeating: true }, { onStep });

  jest.advanceTimersByTime(5_000);

  expect(onStep).toHaveBeenCalledTimes(2);
});

test.each([[[]], [[{ durationMs: 0 }]], [[{ durationMs: NaN }]]])('rejects steps %j', (steps) => {
  expect(() => playTimeline({ steps, isRepeating: true }, { onStep: jest.fn() })).toThrow(
    RangeError,
  );
});
