import { formatHeading, getTurnDegrees, toTrueHeading, unwrapHeading } from './heading';

test.each([
  [359.6, '0° N'],
  [-0.2, '0° N'],
  [22.4, '22° N'],
  [22.5, '23° NE'],
  [180, '180° S'],
  [337.4, '337° NW'],
  [338, '338° N'],
  [-90, '270° W'],
])('formats %d as %s', (headingDegrees, expected) => {
  expect(formatHeading(headingDegrees)).toBe(expected);
});

test.each([
  [350, 10, 20],
  [10, 350, -20],
  [0, 180, 180],
  [180, 0, 180],
  [725, 5, 0],
])('the shortest turn from %d to %d is %d', (fromDegrees, targetDegrees, expected) => {
  expect(getTurnDegrees(fromDegrees, targetDegrees)).toBe(expected);
});

test.each([
  [359, 1, 361],
  [1, 359, -1],
  [719, 2, 722],
])('after %d, unwraps %d to %d', (previousDegrees, headingDegrees, expected) => {
  expect(unwrapHeading(previousDegrees, headingDegrees)).toBe(expected);
});

test.each([
  [355, 10, 5],
  [5, -10, 355],
])('magnetic %d with declination %d is true %d', (magneticDegrees, declination, expected) => {
  expect(toTrueHeading(magneticDegrees, declination)).toBe(expected);
});
