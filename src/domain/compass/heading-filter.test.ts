import type { MotionSample, Vector3 } from '../motion-sample';
import { getTurnDegrees } from './heading';
import { createHeadingFilter } from './heading-filter';
import {
  EARTH_FIELD,
  rotateAboutZ,
  type Scenario,
  simulateMotion,
} from './test-support/simulate-motion';

const ZERO: Vector3 = { x: 0, y: 0, z: 0 };
const NOT_FINITE: Vector3 = { x: NaN, y: Infinity, z: 0 };
const STATIONARY: Scenario = { durationSeconds: 60, getPose: () => ({ headingDegrees: 70 }) };

function replayHeadings(samples: MotionSample[]): (number | null)[] {
  const filter = createHeadingFilter();
  return samples.map((sample) => filter.update(sample).headingDegrees);
}

function getMaxErrorDegrees(scenario: Scenario, startSeconds = 0): number {
  const filter = createHeadingFilter();
  const errors = simulateMotion(scenario).map((sample) => {
    const seconds = sample.timestampMs / 1000;
    const heading = filter.update(sample).headingDegrees ?? NaN;
    const error = getTurnDegrees(scenario.getPose(seconds).headingDegrees, heading);
    return seconds < startSeconds ? 0 : Math.abs(error);
  });
  return Math.max(...errors);
}

function disturbField(field: Vector3, startSeconds: number, endSeconds: number): Scenario {
  const getField = (seconds: number): Vector3 =>
    seconds >= startSeconds && seconds < endSeconds ? field : EARTH_FIELD;
  return { ...STATIONARY, getField };
}

test('compensates for tilt from the first sample', () => {
  const { headingDegrees } = createHeadingFilter().update({
    timestampMs: 0,
    acceleration: { x: 0, y: 0.342 * 9.81, z: 0.94 * 9.81 },
    magneticField: { x: -21.1, y: -15.5, z: -42.6 },
    rotationRate: null,
  });

  expect(headingDegrees).toBeCloseTo(90, 0);
});

describe.each([
  { sampleRateHz: 25, hasGyroscope: true, toleranceDegrees: 0.5 },
  { sampleRateHz: 5, hasGyroscope: true, toleranceDegrees: 0.5 },
  { sampleRateHz: 25, hasGyroscope: false, toleranceDegrees: 4 },
  { sampleRateHz: 5, hasGyroscope: false, toleranceDegrees: 4 },
])('at $sampleRateHz Hz, gyroscope $hasGyroscope', ({ toleranceDegrees, ...sensors }) => {
  test.each([0, 45, 90])('follows a full turn at a pitch of %d°', (pitchDegrees) => {
    const getPose: Scenario['getPose'] = (seconds) => ({
      headingDegrees: 20 * seconds,
      pitchDegrees,
    });

    expect(getMaxErrorDegrees({ ...sensors, durationSeconds: 20, getPose })).toBeLessThan(
      toleranceDegrees,
    );
  });

  test('keeps the heading while the phone rises from tilted down to past upright', () => {
    const getPose: Scenario['getPose'] = (seconds) => ({
      headingDegrees: 70,
      pitchDegrees: 5 * seconds - 40,
    });

    expect(getMaxErrorDegrees({ ...sensors, durationSeconds: 32, getPose })).toBeLessThan(
      toleranceDegrees,
    );
  });

  test('keeps the heading while an upright phone turns to landscape', () => {
    const getPose: Scenario['getPose'] = (seconds) => ({
      headingDegrees: 70,
      pitchDegrees: 90,
      spinDegrees: 5 * seconds,
    });

    expect(getMaxErrorDegrees({ ...sensors, durationSeconds: 18, getPose })).toBeLessThan(
      toleranceDegrees,
    );
  });

  test.each([10, 45, 180])('recovers within 10 s of a lasting field change of %d°', (degrees) => {
    const scenario = disturbField(rotateAboutZ(EARTH_FIELD, degrees), 0, 20);

    expect(getMaxErrorDegrees({ ...scenario, ...sensors }, 30)).toBeLessThan(3);
  });

  test('recovers within 1 s after a start beside a strong magnet', () => {
    const scenario = disturbField({ x: 140, y: -30, z: 20 }, 0, 5);

    expect(getMaxErrorDegrees({ ...scenario, ...sensors }, 6)).toBeLessThan(1);
  });
});

test('recovers within 10 s after turning with a weak magnet on the case', () => {
  const scenario: Scenario = {
    durationSeconds: 60,
    getPose: (seconds) => ({ headingDegrees: 60 * Math.sin(seconds / 2) }),
    getFieldBias: (seconds) => (seconds < 20 ? { x: 25, y: 10, z: 0 } : ZERO),
  };

  expect(getMaxErrorDegrees(scenario, 30)).toBeLessThan(5);
});

test('holds the heading for as long as a strong magnet is near', () => {
  expect(getMaxErrorDegrees(disturbField({ x: 140, y: -30, z: 20 }, 20, 50))).toBeLessThan(1);
});

test('holds the heading through a 5 s disturbance of normal strength', () => {
  expect(getMaxErrorDegrees(disturbField(rotateAboutZ(EARTH_FIELD, 60), 30, 35))).toBeLessThan(4);
});

test('returns to the previous north within 1 s after a long disturbance', () => {
  const scenario = disturbField(rotateAboutZ(EARTH_FIELD, 60), 30, 45);

  expect(getMaxErrorDegrees(scenario, 46)).toBeLessThan(6);
});

test.each([0, 90])('learns a gyroscope bias of 0.1 rad/s at a pitch of %d°', (pitchDegrees) => {
  const scenario: Scenario = {
    durationSeconds: 60,
    getPose: () => ({ headingDegrees: 70, pitchDegrees }),
    gyroscopeBias: { x: 0.1, y: -0.1, z: 0.1 },
  };

  expect(getMaxErrorDegrees(scenario, 20)).toBeLessThan(5);
});

test.each([
  ['a zero field', { magneticField: ZERO }],
  ['a non-finite field', { magneticField: NOT_FINITE }],
  ['a zero acceleration', { acceleration: ZERO }],
  ['a non-finite acceleration', { acceleration: NOT_FINITE }],
  ['a non-finite rotation rate', { rotationRate: NOT_FINITE }],
  ['a missing rotation rate', { rotationRate: null }],
  ['a non-finite timestamp', { timestampMs: NaN }],
  ['a repeated timestamp', { timestampMs: 360 }],
  ['an earlier timestamp', { timestampMs: 0 }],
])('keeps the heading through a sample with %s', (_, overrides) => {
  const samples = simulateMotion({ ...STATIONARY, durationSeconds: 1 }).map((sample, index) =>
    index === 10 ? { ...sample, ...overrides } : sample,
  );

  expect(replayHeadings(samples)).toEqual(samples.map(() => expect.closeTo(70)));
});

test('has no heading while the field is zero from the start', () => {
  const samples = simulateMotion({ ...STATIONARY, durationSeconds: 1, getField: () => ZERO });

  expect(replayHeadings(samples)).toEqual(samples.map(() => null));
});

test('drops the heading when the acceleration stays unusable', () => {
  const samples = simulateMotion({ ...STATIONARY, durationSeconds: 2 }).map((sample) =>
    sample.timestampMs > 1000 ? { ...sample, acceleration: ZERO } : sample,
  );

  expect(replayHeadings(samples).at(-1)).toBeNull();
});

test('measures the heading again after a gap that hid a turn', () => {
  const samples = simulateMotion({
    durationSeconds: 20,
    getPose: (seconds) => ({ headingDegrees: seconds < 15 ? 70 : 200 }),
  }).filter(({ timestampMs }) => timestampMs < 10_000 || timestampMs === 20_000);

  expect(replayHeadings(samples).at(-1)).toBeCloseTo(200);
});
