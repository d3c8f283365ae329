import { toRadians } from './heading';

/** Large enough that the first measurements are averaged with equal weight. */
const INITIAL_ANGLE_VARIANCE = toRadians(30) ** 2;
/** Thermal wander of the bias, in (rad/s)² per second. */
const BIAS_RANDOM_WALK = toRadians(0.02) ** 2;

interface DriftEstimator {
  /** `rotationVariance` is the error that integrating the gyroscope added, in rad². */
  predict(elapsedSeconds: number, rotationVariance: number): void;
  /** Returns the factors by which a measured angle error corrects the angle and the bias. */
  correct(measurementVariance: number): { angleGain: number; biasGain: number };
}

/** The covariance of a two-state Kalman filter: one angle, and the gyroscope bias that drifts it. */
export function createDriftEstimator(initialBiasDeviation: number): DriftEstimator {
  let angleVariance = INITIAL_ANGLE_VARIANCE;
  let biasVariance = initialBiasDeviation ** 2;
  let covariance = 0;
  return {
    predict(elapsedSeconds, rotationVariance) {
      const driftVariance = elapsedSeconds * (2 * covariance + elapsedSeconds * biasVariance);
      angleVariance += driftVariance + rotationVariance;
      covariance += elapsedSeconds * biasVariance;
      biasVariance += elapsedSeconds * BIAS_RANDOM_WALK;
    },
    correct(measurementVariance) {
      const angleGain = angleVariance / (angleVariance + measurementVariance);
      const biasGain = covariance / (angleVariance + measurementVariance);
      biasVariance -= biasGain * covariance;
      covariance *= 1 - angleGain;
      angleVariance *= 1 - angleGain;
      return { angleGain, biasGain };
    },
  };
}
