import { stemmer } from 'stemmer';

import vocabulary from './vocabulary.json';

const STOP_WORDS = new Set(vocabulary.stopWords.split(' '));

const CANONICAL_WORDS = new Map(
  Object.entries(vocabulary.synonyms).flatMap(([canonicalWord, synonyms]) =>
    synonyms.split(' ').map((synonym) => [synonym, canonicalWord] as const),
  ),
);

const termCache = new Map<string, string>();

/** `foldedText` is a result of `foldText`. */
export function splitWords(foldedText: string): string[] {
  return foldedText.replaceAll("'", '').match(/[a-z0-9]+/g) ?? [];
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Rewrites UK spelling as US spelling: diarrhoea, colour, litre, immobilise. */
function unifySpelling(word: string): string {
  if (word.length < 5) return word;
  return word
    .replace(/[ao]e(?=..|a)/, 'e')
    .replace(/(?<=...)our/, 'or')
    .replace(/([bt])re(s?)$/, '$1er$2')
    .replace(/(?<=....)([iy])s(e|ed|es|er|ing|ation)$/, '$1z$2');
}

/** The indexed form of `word`, which its synonyms, spellings and word forms share. */
export function getTerm(word: string): string {
  let term = termCache.get(word);
  if (term === undefined) {
    term = stemmer(unifySpelling(CANONICAL_WORDS.get(word) ?? word));
    termCache.set(word, term);
  }
  return term;
}

export function listTerms(words: readonly string[]): string[] {
  return words.filter((word) => !isStopWord(word)).map(getTerm);
}

/** One term for each two neighboring terms, so that "not breathing" outranks its two words. */
export function listPairTerms(terms: readonly string[]): string[] {
  return terms.slice(1).map((term, index) => [term, terms[index]].sort().join('+'));
}

/** The key for comparing whole texts. A text of stop words, such as "what do i do", keeps them. */
export function getPhrase(words: readonly string[]): string {
  return listTerms(words).join(' ') || words.join(' ');
}
