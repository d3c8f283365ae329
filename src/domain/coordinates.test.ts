import fc from 'fast-check';
import { toPoint } from 'mgrs';

import {
  formatAccuracy,
  formatAltitude,
  formatCoordinates,
  formatLatitude,
  formatLongitude,
  formatMgrs,
} from './coordinates';

const EVEREST = { latitude: 27.988056, longitude: 86.925278 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

function generateDegrees(min: number, max: number) {
  return fc.integer({ min: min * 1e6, max: max * 1e6 }).map((microdegrees) => microdegrees / 1e6);
}

function parseAngle(text: string) {
  const [degrees = 0, minutes = 0, seconds = 0] = (text.match(/[\d.]+/g) ?? []).map(Number);
  return (degrees + minutes / 60 + seconds / 3600) * (/[SW]$/.test(text) ? -1 : 1);
}

test.each([
  ['decimal', '27.98806° N, 86.92528° E'],
  ['minutes', '27°59.283′ N, 86°55.517′ E'],
  ['seconds', '27°59′17″ N, 86°55′31″ E'],
] as const)('formats coordinates as %s', (format, expected) => {
  expect(formatCoordinates(EVEREST, format)).toBe(expected);
});

test('carries rounded seconds into the degrees', () => {
  expect(formatLatitude(45.99999, 'seconds')).toBe('46°00′00″ N');
});

test('carries rounded minutes into the degrees', () => {
  expect(formatLatitude(-10.999999, 'minutes')).toBe('11°00.000′ S');
});

test('labels a longitude between -1 and 0 as west', () => {
  expect(formatLongitude(-0.5, 'seconds')).toBe('0°30′00″ W');
});

test('pads a single-digit MGRS zone and groups the digits', () => {
  expect(formatMgrs({ latitude: 19.8207, longitude: -155.4681 })).toBe('05Q KB 41470 93529');
});

test.each([84, 90, -80.1])('has no MGRS reference at latitude %d', (latitude) => {
  expect(formatMgrs({ latitude, longitude: 30 })).toBeNull();
});

test.each([
  [7.2, '8 m'],
  [999.5, '1 km'],
  [2010, '2.1 km'],
])('rounds an accuracy of %d m up to %s', (meters, expected) => {
  expect(formatAccuracy(meters)).toBe(expected);
});

test.each([
  [1612.4, '1,612 m'],
  [-430, '-430 m'],
])('formats an altitude of %d m as %s', (meters, expected) => {
  expect(formatAltitude(meters)).toBe(expected);
});

test.each([
  ['decimal', 1e-5],
  ['minutes', 0.001 / 60],
  ['seconds', 1 / 3600],
] as const)('round-trips any angle as %s within half a step', (format, stepDegrees) => {
  fc.assert(
    fc.property(generateDegrees(-180, 180), (longitude) => {
      const errorDegrees = Math.abs(parseAngle(formatLongitude(longitude, format)) - longitude);
      expect(errorDegrees).toBeLessThanOrEqual(stepDegrees / 2 + 1e-9);
    }),
    PROPERTY_OPTIONS,
  );
});

test('round-trips any position as MGRS within 0.0001°', () => {
  fc.assert(
    fc.property(generateDegrees(-79, 83), generateDegrees(-179, 179), (latitude, longitude) => {
      const reference = formatMgrs({ latitude, longitude }) ?? '';
      const [parsedLongitude, parsedLatitude] = toPoint(reference.replaceAll(' ', ''));
      const errorDegrees = Math.hypot(parsedLatitude - latitude, parsedLongitude - longitude);
      expect(errorDegrees).toBeLessThan(1e-4);
    }),
    PROPERTY_OPTIONS,
  );
});
