const NON_ASCII = /[^\0-\x7F]/;

/** Removes the differences that a search ignores: case, accents, width, quotes and spacing. */
export function foldText(text: string): string {
  const decomposed = NON_ASCII.test(text)
    ? text
        .normalize('NFKD')
        .replace(/[\u0300-\u036F\u200B-\u200F\u2066-\u2069\uFEFF]/g, '')
        .replace(/[‘’ʼ]/g, "'")
        .replace(/[\u2010-\u2015]/g, '-')
    : text;
  return decomposed
    .toLowerCase()
    .replace(/\s\s+|[^\S ]/g, ' ')
    .trim();
}
