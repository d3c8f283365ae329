import {
  buildDistressTimeline,
  DISTRESS_PATTERN_IDS,
  type DistressPatternId,
} from './distress-patterns';

function listSteps(patternId: DistressPatternId, isBatterySaving = false) {
  return buildDistressTimeline({ patternId, isBatterySaving }).steps;
}

function sumDurationsMs(steps: readonly { durationMs: number }[]) {
  return steps.reduce((sumMs, step) => sumMs + step.durationMs, 0);
}

function getDutyCycle(patternId: DistressPatternId, isBatterySaving: boolean) {
  const steps = listSteps(patternId, isBatterySaving);
  return sumDurationsMs(steps.filter((step) => step.isOn)) / sumDurationsMs(steps);
}

test('SOS is one prosign without letter gaps', () => {
  const steps = listSteps('sos');

  expect(steps.filter((step) => step.isOn).map((step) => step.durationMs)).toEqual([
    200, 200, 200, 600, 600, 600, 200, 200, 200,
  ]);
  expect(steps.filter((step) => !step.isOn).map((step) => step.durationMs)).toEqual([
    200, 200, 200, 200, 200, 200, 200, 200, 1_400,
  ]);
});

test('an SOS cycle lasts 6,000 ms', () => {
  expect(sumDurationsMs(listSteps('sos'))).toBe(6_000);
});

test('three in a row has three marks a cycle', () => {
  expect(listSteps('threeInARow').filter((step) => step.isOn)).toHaveLength(3);
});

test('six a minute has a mark every 10 s and then a silent minute', () => {
  const steps = listSteps('sixAMinute');

  const markStartsMs = steps.flatMap((step, index) =>
    step.isOn ? [sumDurationsMs(steps.slice(0, index))] : [],
  );

  expect(markStartsMs).toEqual([0, 10_000, 20_000, 30_000, 40_000, 50_000]);
  expect(sumDurationsMs(steps)).toBe(120_000);
});

test.each(DISTRESS_PATTERN_IDS)(
  'battery saving nearly halves the duty cycle of %s, or better',
  (id) => {
    expect(getDutyCycle(id, true)).toBeLessThan(getDutyCycle(id, false) * 0.55);
  },
);
