import type { Vector3 } from '../motion-sample';
import { toRadians } from './heading';
import { addScaled, dot, scale, ZERO_VECTOR } from './vector';

/** A history of about 10 s. */
const INTERVAL_SECONDS = 0.55;
const MAX_INTERVAL_COUNT = 18;
const CONFIDENCE_SIGMAS = 3;
/** In rad/s. A wider confidence interval indicates a disturbed field. */
const MAX_CONFIDENCE_WIDTH = toRadians(5);
/** In rad/s. A smaller correction is left to the Kalman filter. */
const MIN_CORRECTION = toRadians(0.5);

interface BiasLimiter {
  /**
   * `driftRadians` is how far the field's north moved against the filter's in this step.
   * Returns the rate to add to `bias` about `up`, usually 0.
   */
  update(bias: Vector3, up: Vector3, driftRadians: number, elapsedSeconds: number): number;
}

/** The distance from `rate` to the confidence interval of the median (sign test). */
function getCorrection(rate: number, measuredRates: number[]): number {
  const count = measuredRates.length;
  const sortedRates = [...measuredRates].sort((a, b) => a - b);
  const rank = Math.floor((count - CONFIDENCE_SIGMAS * Math.sqrt(count)) / 2);
  const minRate = sortedRates[rank] ?? -Infinity;
  const maxRate = sortedRates[count - 1 - rank] ?? Infinity;
  if (maxRate - minRate > MAX_CONFIDENCE_WIDTH) return 0;
  const correction = Math.min(Math.max(rate, minRate), maxRate) - rate;
  return Math.abs(correction) > MIN_CORRECTION ? correction : 0;
}

/**
 * Finds a large bias about the vertical, as an uncalibrated gyroscope has. A bias makes north
 * drift in every interval and a disturbance only in a few, so the median drift rate measures the
 * bias alone.
 */
export function createBiasLimiter(): BiasLimiter {
  const measuredBiases: Vector3[] = [];
  // The drift that the raw gyroscope would have accumulated, averaged per interval against noise.
  let totalDrift = ZERO_VECTOR;
  let intervalIntegral = ZERO_VECTOR;
  let intervalSeconds = 0;
  let previousMean: Vector3 | null = null;
  return {
    update(bias, up, driftRadians, elapsedSeconds) {
      totalDrift = addScaled(addScaled(totalDrift, bias, elapsedSeconds), up, driftRadians);
      intervalIntegral = addScaled(intervalIntegral, totalDrift, elapsedSeconds);
      intervalSeconds += elapsedSeconds;
      if (intervalSeconds < INTERVAL_SECONDS) return 0;

      const mean = scale(intervalIntegral, 1 / intervalSeconds);
      if (previousMean) {
        measuredBiases.push(scale(addScaled(mean, previousMean, -1), 1 / intervalSeconds));
      }
      if (measuredBiases.length > MAX_INTERVAL_COUNT) measuredBiases.shift();
      previousMean = mean;
      intervalIntegral = ZERO_VECTOR;
      intervalSeconds = 0;
      const measuredRates = measuredBiases.map((measuredBias) => dot(measuredBias, up));
      return getCorrection(dot(bias, up), measuredRates);
    },
  };
}
