import type { Vector3 } from '../motion-sample';
import { getLandscapeWeight } from './forward-axis';

function buildUp(sidewaysTiltDegrees: number): Vector3 {
  const tilt = (sidewaysTiltDegrees * Math.PI) / 180;
  return { x: Math.sin(tilt), y: 0, z: Math.cos(tilt) };
}

test('a flat phone that rolls by 25° stays in portrait', () => {
  expect(getLandscapeWeight(buildUp(25), 0)).toBe(0);
});

test('a landscape sighting that tilts down to 25° stays in landscape', () => {
  expect(getLandscapeWeight(buildUp(25), 1)).toBe(1);
});

test('a landscape phone that is laid flat returns to portrait', () => {
  expect(getLandscapeWeight(buildUp(5), 1)).toBe(0);
});
