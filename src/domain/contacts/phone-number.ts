export type PhoneNumberFault =
  | 'empty'
  | 'serviceCode'
  | 'extension'
  | 'multipleNumbers'
  | 'letters'
  | 'slash'
  | 'misplacedPlus'
  | 'ambiguousZero'
  | 'symbols'
  | 'tooShort'
  | 'tooLong';

type PhoneNumberResult =
  { status: 'valid'; phoneNumber: string } | { status: 'invalid'; fault: PhoneNumberFault };

export const MIN_PHONE_DIGITS = 3;
export const MAX_PHONE_CHARACTERS = 20;

/** The most digits of an international number, by ITU-T E.164. */
const MAX_E164_DIGITS = 15;
/** From this length, a group of digits can be a whole local number. */
const MIN_LOCAL_NUMBER_DIGITS = 7;

/** The zero of Arabic-Indic, Persian, Devanagari, Bengali, Thai, Lao, Tibetan, Myanmar and Khmer. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xed0, 0xf20, 0x1040, 0x17e0];

/** Italy, San Marino, the Vatican, Ivory Coast, Benin, Gabon and the Congo dial a leading 0. */
const SIGNIFICANT_ZERO_PATTERN = /^\(?(?:\+|00) ?(?:39|378|379|225|229|241|242)/;
/** The national prefix in "+44 (0)20". */
const OPTIONAL_ZERO_PATTERN = /^(\(?(?:\+|00) ?\d{1,3}\)?)[ .-]*\( ?0 ?\)/;
/** The national prefix inside an area code, as in "+44 (020)". */
const AREA_CODE_ZERO_PATTERN = /^\(?(?:\+|00) ?\d{1,3}\)?[ .-]*\( ?0\d/;

const LABEL_PATTERN = /^(?:tel|telephone|phone|mobile|callto)[.: ]*(?:\/\/)?/i;
const EXTENSION_PATTERN =
  /\d[ ,;(-]*(?:extension|extn?|x|转|分机|内線)[ .:=]*\d|\d[,;pw]+\d{1,6}$/i;
const NUMBER_LIST_PATTERN = /\d[ .]*(?:[,;|&、\r\n]|or|and)\s*[+(]*\d|\+.*\d.*\+.*\d/i;

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? digit : String(codePoint - zero);
}

/** NFKC applies to full-width forms only: elsewhere it would turn a footnote mark (²) into a digit. */
function convertToAscii(input: string): string {
  return input
    .replace(/\p{Cf}/gu, '')
    .replace(/[\uFF01-\uFF5E]/g, (character) => character.normalize('NFKC'))
    .replace(/\p{Nd}/gu, convertDigit)
    .replace(/[\p{Pd}\u2212\u30FC]/gu, '-')
    .replace(/[\p{Zs}\t]+/gu, ' ');
}

/** Removes what surrounds a pasted number: a label, `tel:` URL escapes and closing punctuation. */
function unwrapNumber(text: string): string {
  const unescapedText = /^\s*tel:/i.test(text)
    ? text.replace(/%20/g, ' ').replace(/%2B/gi, '+')
    : text;
  return unescapedText
    .trim()
    .replace(LABEL_PATTERN, '')
    .replace(/[.,;。]$/, '')
    .trim();
}

function removeOptionalZero(text: string): string {
  return SIGNIFICANT_ZERO_PATTERN.test(text) ? text : text.replace(OPTIONAL_ZERO_PATTERN, '$1 ');
}

function removeSeparators(text: string): string {
  return text.replace(/[ ().-]/g, '');
}

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

/** Two local numbers with the same grouping, as in "555 0142 555 0143". */
function hasRepeatedGrouping(text: string): boolean {
  if (/^\(?(?:\+|00|011)/.test(text)) return false;
  const repeatedGrouping = /^(.+) \1$/.exec(text.replace(/\d/g, '0'))?.[1] ?? '';
  return countDigits(repeatedGrouping) >= MIN_LOCAL_NUMBER_DIGITS;
}

function hasMultipleNumbers(text: string): boolean {
  if (NUMBER_LIST_PATTERN.test(text) || hasRepeatedGrouping(text)) return true;
  const groups = text.split(' ');
  const longGroups = groups.filter((group) => countDigits(group) >= MIN_LOCAL_NUMBER_DIGITS);
  const digitCount = countDigits(text.replace(/^(?:00|011)/, ''));
  return longGroups.length > 1 || (groups.length > 1 && digitCount > MAX_E164_DIGITS);
}

function hasExtension(text: string): boolean {
  const textBeforeBrackets = /^(.*)\(\d+\)$/.exec(text)?.[1] ?? '';
  return EXTENSION_PATTERN.test(text) || countDigits(textBeforeBrackets) >= MIN_LOCAL_NUMBER_DIGITS;
}

function hasAmbiguousZero(text: string): boolean {
  const hasBracketedZero = /\d.*\( ?0 ?\)/.test(text);
  const hasAreaCodeZero = AREA_CODE_ZERO_PATTERN.test(text) && !SIGNIFICANT_ZERO_PATTERN.test(text);
  return hasBracketedZero || hasAreaCodeZero;
}

function findFault(text: string): PhoneNumberFault | null {
  if (text === '') return 'empty';
  if (/[*#]/.test(text)) return 'serviceCode';
  if (hasExtension(text)) return 'extension';
  if (hasMultipleNumbers(text)) return 'multipleNumbers';
  if (/\p{L}/u.test(text)) return 'letters';
  if (text.includes('/')) return 'slash';
  if (/[^\d+ ().-]/.test(text)) return 'symbols';
  if (removeSeparators(text).lastIndexOf('+') > 0) return 'misplacedPlus';
  if (hasAmbiguousZero(text)) return 'ambiguousZero';
  if (countDigits(text) < MIN_PHONE_DIGITS) return 'tooShort';
  if (removeSeparators(text).length > MAX_PHONE_CHARACTERS) return 'tooLong';
  return null;
}

/**
 * Reduces typed or pasted `input` to its digits and an optional leading `+`. Input whose digits
 * could dial a different number than the one meant is invalid.
 */
export function parsePhoneNumber(input: string): PhoneNumberResult {
  const text = removeOptionalZero(unwrapNumber(convertToAscii(input)));
  const fault = findFault(text);
  if (fault) return { status: 'invalid', fault };
  return { status: 'valid', phoneNumber: removeSeparators(text) };
}

/** The space-separated groups of `input`, without their other separators. */
export function splitAtSpaces(input: string): string[] {
  return unwrapNumber(convertToAscii(input)).split(' ').map(removeSeparators).filter(Boolean);
}
