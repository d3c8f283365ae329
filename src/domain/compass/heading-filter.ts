import type { MotionSample, Vector3 } from '../motion-sample';
import { normalizeHeading, toDegrees } from './heading';
import { cross, dot, getLength, interpolate, normalize } from './vector';

export interface HeadingReading {
  timestampMs: number;
  /** Clockwise from magnetic north, in [0, 360); `null` while the sensors define no heading. */
  headingDegrees: number | null;
  fieldStrengthMicrotesla: number;
  dipDegrees: number;
}

export interface HeadingFilter {
  update(sample: MotionSample): HeadingReading;
}

export function createHeadingFilter(): HeadingFilter {
  let gravity: Vector3 | null = null;
  return {
    update({ timestampMs, acceleration, magneticField }) {
      if (normalize(acceleration))
        gravity = interpolate(gravity ?? acceleration, acceleration, 0.1);
      const up = gravity && normalize(gravity);
      const east = up && normalize(cross(magneticField, up));
      if (!up || !east) {
        return { timestampMs, headingDegrees: null, fieldStrengthMicrotesla: 0, dipDegrees: 0 };
      }
      const forward = { x: 0, y: up.z, z: -up.y };
      const strength = getLength(magneticField);
      const heading = Math.atan2(dot(forward, east), dot(forward, cross(up, east)));
      return {
        timestampMs,
        headingDegrees: normalizeHeading(toDegrees(heading)),
        fieldStrengthMicrotesla: strength,
        dipDegrees: toDegrees(Math.asin(-dot(magneticField, up) / strength)),
      };
    },
  };
}
