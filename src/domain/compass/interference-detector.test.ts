import type { Vector3 } from '../motion-sample';
import type { GeomagneticField } from './geomagnetic-model';
import { createHeadingFilter } from './heading-filter';
import { createInterferenceDetector } from './interference-detector';
import { EARTH_FIELD, rotateAboutZ, simulateMotion } from './test-support/simulate-motion';

const MODEL_FIELD: GeomagneticField = {
  declinationDegrees: 0,
  dipDegrees: 60,
  strengthMicrotesla: 48,
};

function buildField(strengthMicrotesla: number, dipDegrees = 60): Vector3 {
  const dip = (dipDegrees * Math.PI) / 180;
  return { x: 0, y: strengthMicrotesla * Math.cos(dip), z: -strengthMicrotesla * Math.sin(dip) };
}

/** The message's successive states over 20 s, without repeats. */
function listMessageStates(
  getField: (seconds: number) => Vector3,
  expectedField: GeomagneticField | null,
): boolean[] {
  const filter = createHeadingFilter();
  const detector = createInterferenceDetector();
  return simulateMotion({ durationSeconds: 20, getPose: () => ({ headingDegrees: 70 }), getField })
    .map((sample) => detector.update(filter.update(sample), expectedField))
    .filter((isShown, index, states) => isShown !== states[index - 1]);
}

describe.each([
  ['with a position', MODEL_FIELD],
  ['without a position', null],
])('%s', (_, expectedField) => {
  test.each([0, 150, NaN])('shows the message from the first sample of %d µT', (strength) => {
    expect(listMessageStates(() => buildField(strength), expectedField)).toEqual([true]);
  });

  test('shows no message at 48 µT', () => {
    expect(listMessageStates(() => buildField(48), expectedField)).toEqual([false]);
  });

  test('clears the message after the magnet is removed', () => {
    const getField = (seconds: number): Vector3 => buildField(seconds < 5 ? 150 : 48);

    expect(listMessageStates(getField, expectedField)).toEqual([true, false]);
  });

  test('shows the message while the field disagrees with the gyroscope', () => {
    const getField = (seconds: number): Vector3 =>
      rotateAboutZ(EARTH_FIELD, seconds > 10 && seconds < 14 ? 60 : 0);

    expect(listMessageStates(getField, expectedField)).toEqual([false, true, false]);
  });

  test('ignores a single outlier', () => {
    const getField = (seconds: number): Vector3 => buildField(seconds === 5 ? 300 : 48);

    expect(listMessageStates(getField, expectedField)).toEqual([false]);
  });

  test('keeps the message through an intermittent disturbance', () => {
    const getField = (seconds: number): Vector3 => buildField(seconds % 3 < 1 ? 120 : 48);

    expect(listMessageStates(getField, expectedField)).toEqual([true]);
  });
});

test.each([
  ['strength', buildField(65)],
  ['dip', buildField(48, 45)],
])('shows the message when the %s differs from the model', (_, field) => {
  expect(listMessageStates(() => field, MODEL_FIELD)).toEqual([false, true]);
});

test('accepts any dip without a position', () => {
  expect(listMessageStates(() => buildField(30, -20), null)).toEqual([false]);
});

test('does not flicker while the dip oscillates around the threshold', () => {
  const getField = (seconds: number): Vector3 => buildField(48, 48 + 4 * Math.sin(seconds));

  expect(listMessageStates(getField, MODEL_FIELD)).toEqual([false, true]);
});
