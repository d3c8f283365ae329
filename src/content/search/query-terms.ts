import type { GuideIndex } from './guide-index';
import { getTerm, isStopWord, listPairTerms, splitWords } from './terms';

const WEIGHTS = { exact: 1, correction: 0.8, completion: 0.6, pair: 0.6, particle: 0.25 };
/** These words are significant in a pair, such as "passed out", and have a low weight alone. */
const PARTICLES = new Set(
  'after all back before cannot cant down not off on out over up where while'.split(' '),
);
const MIN_PREFIX_LENGTH = 2;
const MIN_COMPOUND_PART_LENGTH = 3;

/** The terms of "heat" and "stroke" for "heatstroke"; empty when `word` is no such compound. */
function splitCompound(index: GuideIndex, word: string): string[] {
  const lastOffset = word.length - MIN_COMPOUND_PART_LENGTH;
  for (let offset = MIN_COMPOUND_PART_LENGTH; offset <= lastOffset; offset += 1) {
    const parts = [word.slice(0, offset), word.slice(offset)];
    if (parts.every(index.dictionary.hasWord)) return parts.map(getTerm);
  }
  return [];
}

/** The index's terms that `foldedQuery` may mean, each with a weight from 0 to 1. */
export function getQueryTerms(index: GuideIndex, foldedQuery: string): Map<string, number> {
  const allWords = splitWords(foldedQuery);
  const words = allWords.filter((word) => !isStopWord(word));
  const weights = new Map<string, number>();
  const sequence: string[] = [];

  function addTerms(terms: string[], weight: number): void {
    for (const term of terms) weights.set(term, Math.max(weight, weights.get(term) ?? 0));
  }

  function addUnknownWord(word: string): void {
    const corrections = index.dictionary.listCorrections(word).map(getTerm);
    const compoundParts = splitCompound(index, word);
    addTerms([...corrections, ...compoundParts], WEIGHTS.correction);
    sequence.push(...(corrections.length > 0 ? corrections.slice(0, 1) : compoundParts));
  }

  for (const word of words) {
    const term = getTerm(word);
    const isKnown = index.terms.has(term);
    const mayBeUnfinished = words.length === 1 || (!isKnown && word === allWords.at(-1));
    const completions =
      mayBeUnfinished && word.length >= MIN_PREFIX_LENGTH
        ? index.dictionary.listCompletions(word).map(getTerm)
        : [];
    addTerms(completions, isKnown ? WEIGHTS.completion / 2 : WEIGHTS.completion);
    if (isKnown) {
      addTerms([term], PARTICLES.has(word) ? WEIGHTS.particle : WEIGHTS.exact);
      sequence.push(term);
    } else if (completions.length === 0) {
      addUnknownWord(word);
    }
  }

  // "nose bleed" also means "nosebleed".
  const compounds = allWords.slice(1).map((word, offset) => getTerm(`${allWords[offset]}${word}`));
  addTerms(
    compounds.filter((term) => index.terms.has(term)),
    WEIGHTS.exact,
  );
  addTerms(listPairTerms(sequence), WEIGHTS.pair);
  return weights;
}
