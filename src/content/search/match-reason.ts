import type { Passage } from './guide-index';
import { getTerm, isStopWord, splitWords } from './terms';

/** Outweighs the terms of any passage that does not contain the whole query. */
const LITERAL_MATCH_SCORE = 100;
const MAX_QUOTED_WORD_COUNT = 3;

/** Of equally good passages the first is returned, which is the most prominent. */
function findBestPassage(
  passages: readonly Passage[],
  foldedQuery: string,
  termWeights: Map<string, number>,
): Passage | undefined {
  let bestPassage: Passage | undefined;
  let bestScore = 0;
  for (const passage of passages) {
    let score = passage.foldedText.includes(foldedQuery) ? LITERAL_MATCH_SCORE : 0;
    for (const term of passage.terms) score += termWeights.get(term) ?? 0;
    if (score <= bestScore) continue;
    bestScore = score;
    bestPassage = passage;
  }
  return bestPassage;
}

function quoteMatchingWords(
  { foldedText }: Passage,
  foldedQuery: string,
  termWeights: Map<string, number>,
): string {
  if (foldedText.includes(foldedQuery)) return `“${foldedQuery}”`;
  const words = splitWords(foldedText).filter(
    (word) => !isStopWord(word) && termWeights.has(getTerm(word)),
  );
  return [...new Set(words)]
    .slice(0, MAX_QUOTED_WORD_COUNT)
    .map((word) => `“${word}”`)
    .join(', ');
}

/** The caption of a result. It never quotes a whole step, which could mislead out of context. */
export function getMatchReason(
  passages: readonly Passage[],
  foldedQuery: string,
  termWeights: Map<string, number>,
): string {
  const passage = findBestPassage(passages, foldedQuery, termWeights);
  if (!passage || passage.fieldName === 'title') return 'Matches the title';
  if (passage.fieldName === 'signs') return passage.text;
  if (passage.fieldName === 'keywords') return `Matches “${passage.text}”`;
  const quotedWords = quoteMatchingWords(passage, foldedQuery, termWeights);
  return passage.fieldName === 'steps'
    ? `A step mentions ${quotedWords}`
    : `Mentions ${quotedWords}`;
}
