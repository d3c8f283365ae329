import { getAllCountries, getCountry, getTimezone } from 'countries-and-timezones';

export interface Region {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
}

/** countries-and-timezones lacks Kosovo, and has long formal names for the other regions. */
const NAME_OVERRIDES: Record<string, string | undefined> = {
  NR: 'Nauru',
  US: 'United States',
  VA: 'Vatican City',
  VG: 'British Virgin Islands',
  VI: 'US Virgin Islands',
  XK: 'Kosovo',
};

export function findRegion(code: string | null): Region | null {
  if (code === null || !/^[A-Z]{2}$/.test(code)) return null;
  const name = NAME_OVERRIDES[code] ?? getCountry(code)?.name;
  return name ? { code, name } : null;
}

/** Unordered, and including the regions without emergency numbers. */
export function listRegions(): Region[] {
  const codes = new Set([...Object.keys(getAllCountries()), ...Object.keys(NAME_OVERRIDES)]);
  return [...codes].flatMap((code) => findRegion(code) ?? []);
}

/**
 * The tz database merges zones with equal clocks: Europe/Berlin also lists Norway. Phones report
 * each country's own name (Europe/Oslo), so a shared zone means its first country.
 */
export function getTimeZoneRegionCode(timeZone: string | null): string | null {
  return timeZone === null ? null : (getTimezone(timeZone)?.countries[0] ?? null);
}

/**
 * `candidateCode` when it has no time zone of its own and uses that of `timeZoneRegionCode`;
 * otherwise `timeZoneRegionCode`.
 */
export function resolveSharedTimeZone(
  timeZoneRegionCode: string | null,
  candidateCode: string | null,
): string | null {
  // Kosovo is the only such region with emergency numbers. Its phones report Europe/Belgrade.
  return timeZoneRegionCode === 'RS' && candidateCode === 'XK' ? candidateCode : timeZoneRegionCode;
}
