// The filter holds two unit vectors in device axes, `up` and `north`. The gyroscope rotates both,
// gravity slowly corrects `up`, and the field slowly corrects `north`; each correction also
// refines the gyroscope's bias. The field never corrects `up`, so a magnet cannot tilt it.
import type { MotionSample, Vector3 } from '../motion-sample';
import {
  type Attitude,
  GRAVITY_METERS_PER_SEC2,
  measureAttitude,
  rotateAttitude,
  smoothAttitude,
} from './attitude';
import { createBiasLimiter } from './bias-limiter';
import { createDriftEstimator } from './drift-estimator';
import { createFieldChangeDetector } from './field-change-detector';
import { getForwardAxis, getLandscapeWeight } from './forward-axis';
import { getTurnDegrees, normalizeHeading, toDegrees, toRadians } from './heading';
import * as vector from './vector';

/** The rotation during a longer gap between samples is unknown, so the filter restarts. */
const MAX_GAP_SECONDS = 0.5;
/** The Earth's 22 to 67 µT, with a margin for calibration error. */
const MIN_FIELD_MICROTESLA = 15;
const MAX_FIELD_MICROTESLA = 75;
/** Noise densities. Steps shake gravity briefly; errors of the field last for many seconds. */
const GYROSCOPE_NOISE = toRadians(0.5);
const TILT_NOISE = toRadians(2);
const FIELD_NOISE = toRadians(8);
const GYROSCOPE_SCALE_ERROR = 0.02;
/** The share of a change of rate between two samples that the trapezoidal rule misses. */
const INTEGRATION_ERROR = 0.2;
/** In rad/s. The heading's is small, or a disturbance at the start would be learned as bias. */
const TILT_BIAS_DEVIATION = toRadians(3);
const HEADING_BIAS_DEVIATION = toRadians(0.2);
/** A large bias has turned `north` for about this long by the time it is found. */
const BIAS_DETECTION_SECONDS = 5;
/** A field this far from `north` has half the weight (Cauchy loss). */
const OUTLIER_OFFSET_RADIANS = toRadians(20);
/** A field further from `north` counts only once it has become a lasting change. */
const MAX_OFFSET_RADIANS = toRadians(50);

export interface HeadingReading {
  timestampMs: number;
  /** Clockwise from magnetic north, in [0, 360); `null` until the sensors define a heading. */
  headingDegrees: number | null;
  fieldStrengthMicrotesla: number;
  dipDegrees: number;
  /** From the filter's north to this sample's field; 0 without a gyroscope. */
  fieldOffsetDegrees: number;
}

interface HeadingFilter {
  update(sample: MotionSample): HeadingReading;
}

type FuseSample = (
  attitude: Attitude,
  sample: MotionSample,
  rate: Vector3,
  seconds: number,
) => Attitude;

function hasEarthStrength(field: Vector3): boolean {
  const strength = vector.getLength(field);
  return strength > MIN_FIELD_MICROTESLA && strength < MAX_FIELD_MICROTESLA;
}

function createGyroscopeFusion(initialRate: Vector3): FuseSample {
  const tiltDrift = createDriftEstimator(TILT_BIAS_DEVIATION);
  const headingDrift = createDriftEstimator(HEADING_BIAS_DEVIATION);
  const biasLimiter = createBiasLimiter();
  const fieldChangeDetector = createFieldChangeDetector();
  let bias = vector.ZERO_VECTOR;
  let previousRate = initialRate;
  let previousOffsetRadians = 0;

  function integrateRate(attitude: Attitude, rate: Vector3, seconds: number): Attitude {
    const meanRate = vector.addScaled(vector.interpolate(previousRate, rate, 0.5), bias, -1);
    const rateChange = vector.getLength(vector.addScaled(rate, previousRate, -1));
    const scaleNoise = GYROSCOPE_SCALE_ERROR * vector.getLength(meanRate);
    const noiseVariance = (GYROSCOPE_NOISE ** 2 + scaleNoise ** 2) * seconds;
    const variance = noiseVariance + (INTEGRATION_ERROR * rateChange * seconds) ** 2;
    tiltDrift.predict(seconds, variance);
    headingDrift.predict(seconds, variance);
    previousRate = rate;
    // In device axes, fixed directions rotate against the device.
    return rotateAttitude(attitude, meanRate, -seconds);
  }

  function correctTilt(attitude: Attitude, acceleration: Vector3, seconds: number): Attitude {
    const tiltError = vector.scale(
      vector.cross(attitude.up, acceleration),
      1 / GRAVITY_METERS_PER_SEC2,
    );
    const { angleGain, biasGain } = tiltDrift.correct(TILT_NOISE ** 2 / seconds);
    bias = vector.addScaled(bias, tiltError, biasGain);
    return rotateAttitude(attitude, tiltError, angleGain);
  }

  function correctNorth(attitude: Attitude, field: Vector3, seconds: number): Attitude {
    const { up, north } = attitude;
    const offsetRadians = vector.getAngleAbout(up, north, field);
    const driftRadians = toRadians(
      getTurnDegrees(toDegrees(previousOffsetRadians), toDegrees(offsetRadians)),
    );
    const biasCorrection = biasLimiter.update(bias, up, driftRadians, seconds);
    bias = vector.addScaled(bias, up, biasCorrection);
    headingDrift.predict(0, (biasCorrection * BIAS_DETECTION_SECONDS) ** 2);

    let turnRadians = toRadians(fieldChangeDetector.update(toDegrees(offsetRadians), seconds));
    if (turnRadians === 0 && Math.abs(offsetRadians) < MAX_OFFSET_RADIANS) {
      const variance =
        (FIELD_NOISE ** 2 / seconds) * (1 + (offsetRadians / OUTLIER_OFFSET_RADIANS) ** 2);
      const { angleGain, biasGain } = headingDrift.correct(variance);
      bias = vector.addScaled(bias, up, offsetRadians * biasGain);
      turnRadians = offsetRadians * angleGain;
    }
    previousOffsetRadians = offsetRadians - turnRadians;
    return rotateAttitude(attitude, up, turnRadians);
  }

  return (attitude, { acceleration, magneticField }, rate, seconds) => {
    const leveled = correctTilt(integrateRate(attitude, rate, seconds), acceleration, seconds);
    return hasEarthStrength(magneticField)
      ? correctNorth(leveled, magneticField, seconds)
      : leveled;
  };
}

export function createHeadingFilter(): HeadingFilter {
  let attitude: Attitude | null = null;
  let fuseSample: FuseSample | null = null;
  let previousTimestampMs = -Infinity;
  let landscapeWeight = 0;

  function advanceAttitude(sample: MotionSample): void {
    const { timestampMs, acceleration, magneticField, rotationRate: rate } = sample;
    const seconds = (timestampMs - previousTimestampMs) / 1000;
    if (seconds === 0 || !Number.isFinite(timestampMs)) return;
    if (seconds < 0 || seconds > MAX_GAP_SECONDS) attitude = null;
    if (!vector.normalize(acceleration)) return;
    if (rate && !Number.isFinite(vector.getLength(rate))) return;
    previousTimestampMs = timestampMs;

    if (!attitude) {
      attitude = measureAttitude(acceleration, magneticField);
      fuseSample = null;
    } else if (rate && fuseSample) {
      attitude = fuseSample(attitude, sample, rate, seconds);
    } else {
      attitude = smoothAttitude(attitude, sample, seconds);
      fuseSample = null;
    }
    // Fusion starts from a usable field, so that a start beside a magnet leaves no trace.
    if (rate && !fuseSample && hasEarthStrength(magneticField)) {
      attitude = measureAttitude(acceleration, magneticField);
      fuseSample = createGyroscopeFusion(rate);
    }
  }

  return {
    update(sample) {
      advanceAttitude(sample);
      const field = vector.normalize(sample.magneticField);
      const reading: HeadingReading = {
        timestampMs: sample.timestampMs,
        headingDegrees: null,
        fieldStrengthMicrotesla: field ? vector.getLength(sample.magneticField) : 0,
        dipDegrees: 0,
        fieldOffsetDegrees: 0,
      };
      if (!attitude) return reading;

      const { up, north } = attitude;
      landscapeWeight = getLandscapeWeight(up, landscapeWeight);
      const heading = vector.getAngleAbout(up, getForwardAxis(up, landscapeWeight), north);
      reading.headingDegrees = normalizeHeading(toDegrees(heading));
      if (!field) return reading;

      const horizontalPart = vector.getLength(vector.cross(field, up));
      reading.dipDegrees = toDegrees(Math.atan2(-vector.dot(field, up), horizontalPart));
      if (fuseSample)
        reading.fieldOffsetDegrees = toDegrees(vector.getAngleAbout(up, north, field));
      return reading;
    },
  };
}
