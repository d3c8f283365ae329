import { useEffect, useMemo, useState } from 'react';

import {
  createGuideIndex,
  extendGuideIndex,
  INDEXING_SLICE_MS,
} from '../../content/search/guide-index';
import { searchGuides, type Corpus, type SearchResults } from '../../content/search/search-guides';

const DEBOUNCE_DELAY_MS = 200;

/** Shared by both tabs, and empty until a search field is first used. */
const guideIndex = createGuideIndex();

type GuideSearchState =
  { status: 'idle' } | { status: 'indexing' } | ({ status: 'ready' } & SearchResults);

/** Builds the index in slices, between which the thread handles typing. */
function useIsIndexComplete(isIndexNeeded: boolean): boolean {
  const [isComplete, setIsComplete] = useState(false);
  useEffect(() => {
    if (!isIndexNeeded) return undefined;
    let timer = setTimeout(runSlice, 0);
    function runSlice(): void {
      if (extendGuideIndex(guideIndex, INDEXING_SLICE_MS)) setIsComplete(true);
      else timer = setTimeout(runSlice, 1);
    }
    return () => clearTimeout(timer);
  }, [isIndexNeeded]);
  return isComplete;
}

/** Debounces `query`. An empty query applies immediately. */
function useDebouncedQuery(query: string): string {
  const [debouncedQuery, setDebouncedQuery] = useState('');
  if (query === '' && debouncedQuery !== '') setDebouncedQuery('');
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);
  return debouncedQuery;
}

export function useGuideSearch(
  query: string,
  corpus: Corpus,
  wasFocused: boolean,
): GuideSearchState {
  const debouncedQuery = useDebouncedQuery(query.trim());
  const isIndexComplete = useIsIndexComplete(wasFocused || query !== '');
  return useMemo(() => {
    if (debouncedQuery === '') return { status: 'idle' };
    if (!isIndexComplete) return { status: 'indexing' };
    return { status: 'ready', ...searchGuides(guideIndex, debouncedQuery, corpus) };
  }, [debouncedQuery, isIndexComplete, corpus]);
}
