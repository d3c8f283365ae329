import { resolveSharedTimeZone } from '../../content/regions';
import type { PreferencesState } from '../preferences/preferences-store';

/** The time zone has priority: it changes with travel, and the region setting usually does not. */
export function selectDetectedRegionCode(state: PreferencesState): string | null {
  const { timeZoneRegionCode, deviceRegionCode } = state;
  return resolveSharedTimeZone(timeZoneRegionCode, deviceRegionCode) ?? deviceRegionCode;
}

export function selectCurrentRegionCode(state: PreferencesState): string | null {
  return state.chosenRegionCode ?? selectDetectedRegionCode(state);
}

export function selectIsRegionChosen(state: PreferencesState): boolean {
  return state.chosenRegionCode !== null;
}

/** The region that the time zone has moved to since the user chose another one. */
export function selectOfferedRegionCode(state: PreferencesState): string | null {
  const { chosenRegionCode, declinedRegionCode, timeZoneRegionCode } = state;
  if (chosenRegionCode === null || timeZoneRegionCode === null) return null;
  if (timeZoneRegionCode === declinedRegionCode) return null;
  if (resolveSharedTimeZone(timeZoneRegionCode, chosenRegionCode) === chosenRegionCode) return null;
  return selectDetectedRegionCode(state);
}
