import { splitCharacters } from '../text-length';

/** ITU-R M.1677-1, followed by four characters that are in common use but not in the standard. */
// prettier-ignore
const MORSE_CODES: Record<string, string> = {
  A: '.-', B: '-...', C: '-.-.', D: '-..', E: '.', F: '..-.', G: '--.', H: '....', I: '..',
  J: '.---', K: '-.-', L: '.-..', M: '--', N: '-.', O: '---', P: '.--.', Q: '--.-', R: '.-.',
  S: '...', T: '-', U: '..-', V: '...-', W: '.--', X: '-..-', Y: '-.--', Z: '--..', É: '..-..',
  1: '.----', 2: '..---', 3: '...--', 4: '....-', 5: '.....',
  6: '-....', 7: '--...', 8: '---..', 9: '----.', 0: '-----',
  '.': '.-.-.-', ',': '--..--', ':': '---...', '?': '..--..', "'": '.----.', '-': '-....-',
  '/': '-..-.', '(': '-.--.', ')': '-.--.-', '"': '.-..-.', '=': '-...-', '+': '.-.-.',
  '×': '-..-', '@': '.--.-.',
  '!': '-.-.--', '&': '.-...', ';': '-.-.-.', _: '..--.-',
};

/** Keyboard punctuation and Latin letters that Unicode normalization does not reduce to ASCII. */
// prettier-ignore
const SUBSTITUTIONS: Record<string, string> = {
  '‘': "'", '’': "'", '´': "'", '`': "'", '“': '"', '”': '"', '„': '"',
  '‐': '-', '–': '-', '—': '-', '−': '-', '。': '.', '、': ',',
  Æ: 'AE', Œ: 'OE', ẞ: 'SS', Ø: 'O', Ł: 'L', Đ: 'D', Ħ: 'H', Ŧ: 'T',
};

const UNSUPPORTED_MARKER = '?';
const INVISIBLE_PATTERN = /\p{Cf}/gu;
const ACCENTED_LETTER_PATTERN = /([A-ZÆØ])\p{M}+/gu;

export interface MorseCharacter {
  character: string;
  /** Dots and dashes, or `null` for an unsupported character. */
  code: string | null;
  /** Whether a space separates this character from the previous one. */
  isAfterSpace: boolean;
}

/** Returns the characters that are sent for `character`: `ß` gives `S` and `S`. */
function normalizeCharacter(character: string): string[] {
  const upperCase = (SUBSTITUTIONS[character] ?? character).normalize('NFKC').toUpperCase();
  if (MORSE_CODES[upperCase]) return [upperCase];
  const unaccented = upperCase.normalize('NFD').replace(ACCENTED_LETTER_PATTERN, '$1');
  return [...(SUBSTITUTIONS[unaccented] ?? unaccented)];
}

function encodeCharacter(character: string): Omit<MorseCharacter, 'isAfterSpace'>[] {
  const encoded = normalizeCharacter(character.replace(INVISIBLE_PATTERN, '')).map((part) => ({
    character: part,
    code: MORSE_CODES[part] ?? null,
  }));
  return encoded.every(({ code }) => code !== null) ? encoded : [{ character, code: null }];
}

export function encodeMorse(text: string): MorseCharacter[] {
  const words = text
    .split(/\s+/)
    .map((word) => splitCharacters(word).flatMap(encodeCharacter))
    .filter((word) => word.length > 0);
  return words.flatMap((word, wordIndex) =>
    word.map((encoded, index) => ({ ...encoded, isAfterSpace: wordIndex > 0 && index === 0 })),
  );
}

export function hasPlayableCharacter(characters: MorseCharacter[]): boolean {
  return characters.some(({ code }) => code !== null);
}

/** One string for each character, with its leading separator: `...`, ` ---`, ` / .----`. */
export function formatMorseSegments(characters: MorseCharacter[]): string[] {
  return characters.map(({ code, isAfterSpace }, index) => {
    const separator = isAfterSpace ? ' / ' : ' ';
    return `${index === 0 ? '' : separator}${code ?? UNSUPPORTED_MARKER}`;
  });
}

/**
 * Replaces a leading space with a line break wherever a line would exceed `maxLineLength`. Left to
 * itself, text layout breaks after any hyphen, which makes one code read as two.
 */
export function wrapMorseSegments(segments: string[], maxLineLength: number): string[] {
  let lineLength = 0;
  return segments.map((segment) => {
    lineLength += segment.length;
    if (lineLength <= maxLineLength) return segment;
    lineLength = segment.length - 1;
    return `\n${segment.slice(1)}`;
  });
}
