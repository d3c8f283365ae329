import type { PreferencesState } from '../preferences/preferences-store';

/** The time zone follows a traveler; the device's region setting usually stays at home. */
export function selectDetectedRegionCode(state: PreferencesState): string | null {
  return state.timeZoneRegionCode ?? state.deviceRegionCode;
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
  if (chosenRegionCode === null) return null;
  const isSettled =
    timeZoneRegionCode === chosenRegionCode || timeZoneRegionCode === declinedRegionCode;
  return isSettled ? null : timeZoneRegionCode;
}
