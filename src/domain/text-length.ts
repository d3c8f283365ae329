/** A flag, or a code point with its combining marks, skin tones, tags and joined emoji. */
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^])*/gu;

/** The longest emoji sequence has 15 UTF-16 units. */
const MAX_UNITS_PER_CHARACTER = 16;

/** Splits `text` into user-perceived characters. Hermes has no `Intl.Segmenter`. */
export function splitCharacters(text: string): string[] {
  return text.match(CHARACTER_PATTERN) ?? [];
}

/** Counts user-perceived characters after trimming. */
export function countCharacters(text: string): number {
  return splitCharacters(text.trim()).length;
}

/** Rejects oversized `text` by its UTF-16 length, without scanning it. */
export function exceedsCharacterLimit(text: string, maxCharacters: number): boolean {
  if (text.length <= maxCharacters) return false;
  if (text.length > maxCharacters * MAX_UNITS_PER_CHARACTER) return true;
  return countCharacters(text) > maxCharacters;
}
