/** WGS84, in decimal degrees; south and west are negative. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface PositionFix extends Coordinates {
  accuracyMeters: number | null;
  altitudeMeters: number | null;
  /** Epoch milliseconds of the measurement, which can be long before the request. */
  measuredAt: number;
}
