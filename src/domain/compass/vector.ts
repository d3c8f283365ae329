import type { Vector3 } from '../motion-sample';

export const ZERO_VECTOR: Vector3 = { x: 0, y: 0, z: 0 };

export function dot(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function cross(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function getLength(vector: Vector3): number {
  return Math.sqrt(dot(vector, vector));
}

export function scale(vector: Vector3, factor: number): Vector3 {
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

/** Returns `a + b * factor`. */
export function addScaled(a: Vector3, b: Vector3, factor: number): Vector3 {
  return { x: a.x + b.x * factor, y: a.y + b.y * factor, z: a.z + b.z * factor };
}

/** Returns `from` at `fraction` 0 and `to` at `fraction` 1. */
export function interpolate(from: Vector3, to: Vector3, fraction: number): Vector3 {
  return addScaled(scale(from, 1 - fraction), to, fraction);
}

/** Returns `null` for a zero or non-finite `vector`. */
export function normalize(vector: Vector3): Vector3 | null {
  const length = getLength(vector);
  return Number.isFinite(length) && length > 1e-6 ? scale(vector, 1 / length) : null;
}

/** Rodrigues' formula: counterclockwise about `rotation`, by its length in radians. */
export function rotate(vector: Vector3, rotation: Vector3): Vector3 {
  const axis = normalize(rotation);
  if (!axis) return vector;
  const angle = getLength(rotation);
  const cosine = Math.cos(angle);
  const inPlane = addScaled(scale(vector, cosine), cross(axis, vector), Math.sin(angle));
  return addScaled(inPlane, axis, dot(axis, vector) * (1 - cosine));
}

/** The unit vector along the part of `vector` that is perpendicular to the unit vector `up`. */
export function getHorizontalDirection(vector: Vector3, up: Vector3): Vector3 | null {
  return normalize(addScaled(vector, up, -dot(vector, up)));
}

/** Radians from the horizontal `from` to `to`, counterclockwise about the unit vector `up`. */
export function getAngleAbout(up: Vector3, from: Vector3, to: Vector3): number {
  return Math.atan2(dot(cross(from, to), up), dot(from, to));
}
