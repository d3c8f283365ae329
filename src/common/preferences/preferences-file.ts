import * as v from 'valibot';

import { findRegion } from '../../content/regions';
import type { FileService } from '../../services/files';

export const PREFERENCES_PATH = 'preferences.json';

export interface Preferences {
  chosenRegionCode: string | null;
  /** The time zone's region when the choice was made. No switch to it is offered. */
  declinedRegionCode: string | null;
  isPreparationDismissed: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  chosenRegionCode: null,
  declinedRegionCode: null,
  isPreparationDismissed: false,
};

const regionCodeSchema = v.fallback(
  v.nullable(
    v.pipe(
      v.string(),
      v.check((code) => findRegion(code) !== null),
    ),
  ),
  null,
);

/** An invalid field takes its default. Unknown fields, from a newer app version, are kept. */
const preferencesFileSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({
    chosenRegionCode: regionCodeSchema,
    declinedRegionCode: regionCodeSchema,
    isPreparationDismissed: v.fallback(v.boolean(), false),
  }),
);

/** A missing or malformed file yields the defaults. Rejects when the file cannot be read. */
export async function readPreferences(files: FileService): Promise<Preferences> {
  const result = v.safeParse(preferencesFileSchema, await files.readText(PREFERENCES_PATH));
  return result.success ? result.output : DEFAULT_PREFERENCES;
}

export function writePreferences(files: FileService, preferences: Preferences): Promise<void> {
  return files.writeText(PREFERENCES_PATH, JSON.stringify(preferences));
}
