import type { FieldName, Passage } from './guide-index';

export interface MatchReason {
  fieldName: FieldName;
  text: string;
}

/** Outweighs the terms of any passage that does not contain the whole query. */
const LITERAL_MATCH_SCORE = 100;

/** The passage that best matches the query; of equal ones the first, which is the most prominent. */
export function getMatchReason(
  passages: readonly Passage[],
  foldedQuery: string,
  termWeights: Map<string, number>,
): MatchReason {
  let reason: MatchReason = { fieldName: 'title', text: '' };
  let bestScore = 0;
  for (const passage of passages) {
    let score = passage.foldedText.includes(foldedQuery) ? LITERAL_MATCH_SCORE : 0;
    for (const term of passage.terms) score += termWeights.get(term) ?? 0;
    if (score <= bestScore) continue;
    bestScore = score;
    reason = passage;
  }
  return reason;
}
