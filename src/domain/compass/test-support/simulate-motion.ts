import type { MotionSample, Vector3 } from '../../motion-sample';

/** East, north and up components in µT: a strength of 48 µT at a dip of 60°. */
export const EARTH_FIELD: Vector3 = { x: 0, y: 24, z: -41.6 };

const RADIANS_PER_DEGREE = Math.PI / 180;
const ZERO: Vector3 = { x: 0, y: 0, z: 0 };

export interface Pose {
  headingDegrees: number;
  /** 0 is flat and 90 is upright. */
  pitchDegrees?: number;
  /** About the z axis; 90 turns an upright phone to landscape. */
  spinDegrees?: number;
}

export interface Scenario {
  durationSeconds: number;
  getPose(seconds: number): Pose;
  /** In east, north and up components. */
  getField?(seconds: number): Vector3;
  /** In device axes, as from a magnet on the case. */
  getFieldBias?(seconds: number): Vector3;
  sampleRateHz?: number;
  hasGyroscope?: boolean;
  gyroscopeBias?: Vector3;
}

function add(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

function rotateAboutX({ x, y, z }: Vector3, degrees: number): Vector3 {
  const rotated = rotateAboutZ({ x: y, y: z, z: x }, degrees);
  return { x, y: rotated.x, z: rotated.y };
}

export function rotateAboutZ({ x, y, z }: Vector3, degrees: number): Vector3 {
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine, z };
}

function toDeviceAxes(worldVector: Vector3, pose: Pose): Vector3 {
  const turned = rotateAboutZ(worldVector, pose.headingDegrees);
  return rotateAboutZ(rotateAboutX(turned, -(pose.pitchDegrees ?? 0)), -(pose.spinDegrees ?? 0));
}

function getRotationRate({ getPose }: Scenario, seconds: number): Vector3 {
  const stepSeconds = 1e-4;
  const pose = getPose(seconds);
  const nextPose = getPose(seconds + stepSeconds);
  const getRate = (key: keyof Pose): number =>
    (((nextPose[key] ?? 0) - (pose[key] ?? 0)) * RADIANS_PER_DEGREE) / stepSeconds;
  const turnRate = toDeviceAxes({ ...ZERO, z: -getRate('headingDegrees') }, pose);
  const pitchRate = rotateAboutZ({ ...ZERO, x: getRate('pitchDegrees') }, -(pose.spinDegrees ?? 0));
  return add(add(turnRate, pitchRate), { ...ZERO, z: getRate('spinDegrees') });
}

/** Noise-free sensor samples, computed without the vector code under test. */
export function simulateMotion(scenario: Scenario): MotionSample[] {
  const { sampleRateHz = 25, hasGyroscope = true, gyroscopeBias = ZERO } = scenario;
  return Array.from({ length: scenario.durationSeconds * sampleRateHz + 1 }, (_, index) => {
    const seconds = index / sampleRateHz;
    const pose = scenario.getPose(seconds);
    const field = toDeviceAxes(scenario.getField?.(seconds) ?? EARTH_FIELD, pose);
    return {
      timestampMs: seconds * 1000,
      acceleration: toDeviceAxes({ ...ZERO, z: 9.81 }, pose),
      magneticField: add(field, scenario.getFieldBias?.(seconds) ?? ZERO),
      rotationRate: hasGyroscope ? add(getRotationRate(scenario, seconds), gyroscopeBias) : null,
    };
  });
}
