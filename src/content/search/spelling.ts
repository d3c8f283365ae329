import SearchableMap from 'minisearch/SearchableMap';

const MIN_CORRECTABLE_LENGTH = 4;
const MAX_CORRECTABLE_LENGTH = 24;
/** From this length, a word is distinctive enough to be corrected in half of its letters. */
const LONG_WORD_LENGTH = 8;
const MAX_COMPLETION_COUNT = 8;

export interface Dictionary {
  addWord(word: string): void;
  hasWord(word: string): boolean;
  /** The shortest words that start with `prefix`. */
  listCompletions(prefix: string): string[];
  /** The words that are nearest in spelling and in sound; empty when none is near. */
  listCorrections(word: string): string[];
}

/** The consonant sounds of `word`: "tornaquet" and "tourniquet" both give "trnkt". */
function getSoundKey(word: string): string {
  return word
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/x/g, 'ks')
    .replace(/^[aeiou]/, 'a')
    .replace(/(?!^)[aeiouyhw]/g, '')
    .replace(/(.)\1+/g, '$1');
}

/** Insertions, deletions, substitutions and swaps of neighboring letters each cost 1. */
function getEditDistance(left: string, right: string): number {
  let olderRow: number[] = [];
  let previousRow = Array.from({ length: right.length + 1 }, (_, column) => column);
  for (let row = 1; row <= left.length; row += 1) {
    const currentRow = [row];
    for (let column = 1; column <= right.length; column += 1) {
      const isEqual = left[row - 1] === right[column - 1];
      const isSwapped = left[row - 1] === right[column - 2] && left[row - 2] === right[column - 1];
      currentRow[column] = Math.min(
        (previousRow[column] ?? Infinity) + 1,
        (currentRow[column - 1] ?? Infinity) + 1,
        (previousRow[column - 1] ?? Infinity) + (isEqual ? 0 : 1),
        isSwapped ? (olderRow[column - 2] ?? Infinity) + 1 : Infinity,
      );
    }
    olderRow = previousRow;
    previousRow = currentRow;
  }
  return previousRow[right.length] ?? 0;
}

export function createDictionary(): Dictionary {
  const words = new Set<string>();
  const wordsBySoundKey = new SearchableMap<string[]>();

  function listCorrections(word: string): string[] {
    if (word.length < MIN_CORRECTABLE_LENGTH || word.length > MAX_CORRECTABLE_LENGTH) return [];
    const soundKey = getSoundKey(word);
    let lowestCost = Math.floor(
      word.length < LONG_WORD_LENGTH ? (word.length - 1) / 2 : word.length / 2,
    );
    let corrections: string[] = [];
    const nearKeys = wordsBySoundKey.fuzzyGet(soundKey, soundKey.length > 5 ? 2 : 1);
    for (const [candidates, soundDistance] of nearKeys.values()) {
      for (const candidate of candidates) {
        if (Math.abs(candidate.length - word.length) + soundDistance > lowestCost) continue;
        const cost = getEditDistance(word, candidate) + soundDistance;
        if (cost < lowestCost) corrections = [];
        if (cost <= lowestCost) corrections.push(candidate);
        lowestCost = Math.min(lowestCost, cost);
      }
    }
    return corrections;
  }

  return {
    addWord(word) {
      if (words.has(word)) return;
      words.add(word);
      wordsBySoundKey.fetch(getSoundKey(word), () => []).push(word);
    },
    hasWord: (word) => words.has(word),
    listCompletions: (prefix) =>
      [...words]
        .filter((word) => word.startsWith(prefix))
        .sort((left, right) => left.length - right.length)
        .slice(0, MAX_COMPLETION_COUNT),
    listCorrections,
  };
}
