import * as v from 'valibot';

import { exceedsCharacterLimit } from '../text-length';

/** Trims the text, and turns blank text into `null`. */
export function createOptionalTextSchema(
  maxCharacters: number,
): v.GenericSchema<string, string | null> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(
      (text) => !exceedsCharacterLimit(text, maxCharacters),
      `Use ${maxCharacters} characters or fewer.`,
    ),
    v.transform((text) => text || null),
  );
}
