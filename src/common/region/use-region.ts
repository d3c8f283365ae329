import { findRegion, type Region } from '../../content/regions';
import { usePreferences } from '../preferences/use-preferences';
import { selectCurrentRegionCode, selectOfferedRegionCode } from './region-selectors';

/** The chosen region, else the detected one. */
export function useCurrentRegion(): Region | null {
  return findRegion(usePreferences(selectCurrentRegionCode));
}

export function useOfferedRegion(): Region | null {
  return findRegion(usePreferences(selectOfferedRegionCode));
}
