// The package ships no types.
declare module 'magvar' {
  export const MODEL_EPOCH: number;
  export const MODEL_VALID_UNTIL: number;
  /** Angles are in degrees; `f`, the total intensity, is in nT. */
  export function calculateMagneticField(
    decimalYear: number,
    latitude: number,
    longitude: number,
    altitudeKilometers: number,
  ): { declination: number; inclination: number; f: number };
}

declare module 'magvar/utils' {
  export function dateToDecimalYear(date: Date): number;
}
