import { foldText } from '../../domain/fold-text';
import { isFirstAidGuide } from '../library';
import type { Guide } from '../schemas';
import { FIELD_BOOSTS, type FieldName, type GuideIndex, type IndexedGuide } from './guide-index';
import { getMatchReason } from './match-reason';
import { getQueryTerms } from './query-terms';
import { getPhrase, splitWords } from './terms';

export type Corpus = 'camping' | 'firstaid';

export interface SearchMatch {
  guide: Guide;
  reason: string;
}

export interface SearchResults {
  matches: SearchMatch[];
  /** The best match of the other corpus, when it clearly outscores every match of this one. */
  otherCorpusMatch: SearchMatch | null;
}

interface Candidate extends IndexedGuide {
  score: number;
  /** The title, the summary or a step contains the whole query. */
  isLiteralMatch: boolean;
}

/**
 * A guide whose title or keyword is the whole query gets this multiple of the best score. Such
 * guides tie, so the most urgent comes first: "cannot breathe" gives Choking before Asthma attack.
 */
const EXACT_MATCH_FACTORS: Partial<Record<FieldName, number>> = { title: 2, keywords: 1.4 };
/** Beyond the first results, a guide needs this share of the best score, or a literal match. */
const MIN_RELATIVE_SCORE = 0.2;
const UNCONDITIONAL_RESULT_COUNT = 3;
const OTHER_CORPUS_MARGIN = 1.3;

function getCorpus(guide: Guide): Corpus {
  return isFirstAidGuide(guide) ? 'firstaid' : 'camping';
}

function rankGuides(
  index: GuideIndex,
  foldedQuery: string,
  termWeights: Map<string, number>,
): Candidate[] {
  const results = index.engine.search([...termWeights.keys()].join(' '), {
    boost: FIELD_BOOSTS,
    boostTerm: (term) => termWeights.get(term) ?? 0,
  });
  const scores = new Map<number, number>(results.map((result) => [result.id, result.score]));
  const bestScore = results[0]?.score ?? 1;
  const phrase = getPhrase(splitWords(foldedQuery));

  return index.guides
    .map((indexedGuide, documentId) => {
      const exactField = indexedGuide.fieldsByPhrase.get(phrase);
      const factor = exactField && EXACT_MATCH_FACTORS[exactField];
      return {
        ...indexedGuide,
        score: factor ? bestScore * factor : (scores.get(documentId) ?? 0),
        isLiteralMatch: indexedGuide.literalText.includes(foldedQuery),
      };
    })
    .filter((candidate) => candidate.score > 0 || candidate.isLiteralMatch)
    .sort((left, right) => right.score - left.score);
}

export function searchGuides(index: GuideIndex, query: string, corpus: Corpus): SearchResults {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return { matches: [], otherCorpusMatch: null };
  const termWeights = getQueryTerms(index, foldedQuery);
  const candidates = rankGuides(index, foldedQuery, termWeights);
  const ownCandidates = candidates.filter(({ guide }) => getCorpus(guide) === corpus);
  const bestOwnScore = ownCandidates[0]?.score ?? 0;
  const minScore = bestOwnScore * MIN_RELATIVE_SCORE;
  const isAnsweredByTitle = foldText(ownCandidates[0]?.guide.title ?? '').includes(foldedQuery);
  const betterCandidate = isAnsweredByTitle
    ? undefined
    : candidates.find(({ score }) => score > bestOwnScore * OTHER_CORPUS_MARGIN);

  function createMatch({ guide, passages }: Candidate): SearchMatch {
    return { guide, reason: getMatchReason(passages, foldedQuery, termWeights) };
  }

  return {
    matches: ownCandidates
      .filter(
        ({ score, isLiteralMatch }, rank) =>
          rank < UNCONDITIONAL_RESULT_COUNT || score >= minScore || isLiteralMatch,
      )
      .map(createMatch),
    otherCorpusMatch: betterCandidate ? createMatch(betterCandidate) : null,
  };
}
