/** Each call reads the current device setting. */
export interface LocaleService {
  /** An IANA name such as `Europe/Oslo`. */
  getTimeZone(): string | null;
  /** The ISO 3166-1 alpha-2 code of the device's region setting, not of its language. */
  getRegionCode(): string | null;
  uses24HourClock(): boolean;
}
