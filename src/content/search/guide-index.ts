import MiniSearch from 'minisearch';

import { foldText } from '../../domain/fold-text';
import { CAMPING_GUIDES, FIRST_AID_GUIDES, isFirstAidGuide } from '../library';
import type { Guide } from '../schemas';
import { createDictionary, type Dictionary } from './spelling';
import { getPhrase, isStopWord, listPairTerms, listTerms, splitWords } from './terms';

/** How long indexing may hold the thread before it yields to typing. */
export const INDEXING_SLICE_MS = 10;

const FIELD_NAMES = ['title', 'signs', 'keywords', 'steps', 'advice'] as const;

export type FieldName = (typeof FIELD_NAMES)[number];

export const FIELD_BOOSTS: Record<FieldName, number> = {
  title: 1.5,
  signs: 1.2,
  keywords: 5,
  steps: 0.5,
  advice: 0.3,
};

export interface Passage {
  fieldName: FieldName;
  text: string;
  foldedText: string;
  /** Without duplicates. */
  terms: string[];
}

export interface IndexedGuide {
  guide: Guide;
  passages: Passage[];
  /** The most prominent field of each passage, by its `getPhrase` key. */
  fieldsByPhrase: Map<string, FieldName>;
  /** The folded title, summary and steps, one a line. */
  literalText: string;
}

export interface GuideIndex {
  /** A document's id is its index in `guides`. */
  engine: MiniSearch;
  guides: IndexedGuide[];
  terms: Set<string>;
  dictionary: Dictionary;
}

function getFieldTexts(guide: Guide): Record<FieldName, string[]> {
  const isFirstAid = isFirstAidGuide(guide);
  return {
    title: [guide.title],
    signs: [guide.summary, ...(isFirstAid ? guide.symptoms : [])],
    // Authors do not repeat the title among the keywords, whose boost is the highest.
    keywords: [guide.title, ...guide.keywords],
    steps: guide.steps.map((step) => step.text),
    advice: isFirstAid ? [...guide.getHelpIf, ...guide.avoid] : [],
  };
}

export function createGuideIndex(): GuideIndex {
  return {
    // Documents and queries arrive as finished terms.
    engine: new MiniSearch({
      fields: [...FIELD_NAMES],
      tokenize: (text) => text.split(' '),
      processTerm: (term) => term,
    }),
    guides: [],
    terms: new Set(),
    dictionary: createDictionary(),
  };
}

function addGuide(index: GuideIndex, guide: Guide): void {
  const fieldTexts = getFieldTexts(guide);
  const passages: Passage[] = [];
  const fieldsByPhrase = new Map<string, FieldName>();
  const fieldTerms: Partial<Record<FieldName, string>> = {};

  for (const fieldName of FIELD_NAMES) {
    // Misspellings are corrected to, and pairs are formed from, the words that name the subject.
    const isDescriptive = fieldName !== 'steps' && fieldName !== 'advice';
    const documentTerms: string[] = [];
    for (const text of fieldTexts[fieldName]) {
      const foldedText = foldText(text);
      const words = splitWords(foldedText);
      const terms = listTerms(words);
      passages.push({ fieldName, text, foldedText, terms: [...new Set(terms)] });
      const phrase = getPhrase(words);
      if (!fieldsByPhrase.has(phrase)) fieldsByPhrase.set(phrase, fieldName);
      terms.forEach((term) => index.terms.add(term));
      documentTerms.push(...terms);
      if (!isDescriptive) continue;
      documentTerms.push(...listPairTerms(terms));
      words.filter((word) => !isStopWord(word)).forEach(index.dictionary.addWord);
    }
    fieldTerms[fieldName] = documentTerms.join(' ');
  }

  index.engine.add({ id: index.guides.length, ...fieldTerms });
  const literalText = [guide.title, guide.summary, ...fieldTexts.steps].map(foldText).join('\n');
  index.guides.push({ guide, passages, fieldsByPhrase, literalText });
}

/** Indexes further guides for about `maxDurationMs`. Returns whether the index is complete. */
export function extendGuideIndex(index: GuideIndex, maxDurationMs: number): boolean {
  const deadlineMs = performance.now() + maxDurationMs;
  for (const guide of [...FIRST_AID_GUIDES, ...CAMPING_GUIDES].slice(index.guides.length)) {
    if (performance.now() > deadlineMs) return false;
    addGuide(index, guide);
  }
  return true;
}
