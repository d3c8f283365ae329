import type { Vector3 } from '../motion-sample';
import { addScaled, dot } from './vector';

const INTERVAL_SECONDS = 0.35;
const MAX_INTERVAL_COUNT = 75;
const CONFIDENCE_SIGMAS = 3;

export interface BiasLimiter {
  /** `driftRadians` is how far the field's north moved against the gyroscope's in this step. */
  limitBias(bias: Vector3, up: Vector3, driftRadians: number, elapsedSeconds: number): Vector3;
}

/**
 * Finds a large bias about the vertical, as an uncalibrated gyroscope has. A bias makes north
 * drift in every interval and a disturbance only in a few, so the median drift rate measures the
 * bias alone. The estimate is clamped to the median's confidence interval (sign test).
 */
export function createBiasLimiter(): BiasLimiter {
  const measuredBiases: Vector3[] = [];
  let intervalSeconds = 0;
  let intervalDriftRadians = 0;
  return {
    limitBias(bias, up, driftRadians, elapsedSeconds) {
      intervalSeconds += elapsedSeconds;
      intervalDriftRadians += driftRadians;
      if (intervalSeconds < INTERVAL_SECONDS) return bias;

      measuredBiases.push(addScaled(bias, up, intervalDriftRadians / intervalSeconds));
      if (measuredBiases.length > MAX_INTERVAL_COUNT) measuredBiases.shift();
      intervalSeconds = 0;
      intervalDriftRadians = 0;

      const rates = measuredBiases.map((measured) => dot(measured, up)).sort((a, b) => a - b);
      const rank = Math.floor((rates.length - CONFIDENCE_SIGMAS * Math.sqrt(rates.length)) / 2);
      const minRate = rates[rank] ?? -Infinity;
      const maxRate = rates[rates.length - 1 - rank] ?? Infinity;
      const rate = dot(bias, up);
      return addScaled(bias, up, Math.min(Math.max(rate, minRate), maxRate) - rate);
    },
  };
}
