/** Device axes: x to the right, y to the top edge, z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface MotionSample {
  /** Monotonic; only differences between samples are meaningful. */
  timestampMs: number;
  /** m/s², with z at +9.8 when the phone lies face up, on both operating systems. */
  acceleration: Vector3;
  /** Calibrated, in µT. */
  magneticField: Vector3;
  /** rad/s; `null` without a gyroscope. */
  rotationRate: Vector3 | null;
}
