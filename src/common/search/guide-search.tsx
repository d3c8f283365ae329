import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Corpus, SearchMatch } from '../../content/search/search-guides';
import { Button } from '../../ui/button';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { SCREEN_CONTENT_STYLE } from '../screen/screen-frame';
import { SearchResultRow } from './search-result-row';
import { useGuideSearch } from './use-guide-search';

const NO_MATCH_TITLE = 'No guides match';

const CORPUS_TEXTS: Record<Corpus, { otherTabName: string; searchHint: string }> = {
  camping: { otherTabName: 'First Aid', searchHint: 'Try a simpler word, such as tent or water.' },
  firstaid: {
    otherTabName: 'Guides',
    searchHint: 'Try what you can see, such as bleeding or swollen ankle.',
  },
};

interface GuideSearchProps {
  corpus: Corpus;
  label: string;
  /** Displayed above the search field. */
  header?: ReactNode;
  /** Displayed while the query is empty. */
  children: ReactNode;
}

function formatMatchCount(matchCount: number): string {
  if (matchCount === 0) return NO_MATCH_TITLE;
  return matchCount === 1 ? '1 guide matches' : `${matchCount} guides match`;
}

function ResultsHeading({ title }: { title: string }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" role="heading" isStrong style={styles.heading}>
      {title}
    </Text>
  );
}

/** The search field and its results, as the scrolling body of a tab. */
export function GuideSearch({ corpus, label, header, children }: GuideSearchProps): ReactElement {
  const [query, setQuery] = useState('');
  const [wasFocused, setWasFocused] = useState(false);
  const search = useGuideSearch(query, corpus, wasFocused);
  const results = search.status === 'ready' ? search : null;
  const matches: SearchMatch[] = results?.matches ?? [];
  const { otherTabName, searchHint } = CORPUS_TEXTS[corpus];
  useAnnouncement(results && formatMatchCount(matches.length));

  const listHeader = (
    <Column gap={12}>
      {header}
      <SearchField
        label={label}
        value={query}
        onChangeText={setQuery}
        onFocus={() => setWasFocused(true)}
      />
      {search.status === 'idle' && children}
      {search.status === 'indexing' && <LoadingState label="Searching" />}
      {results?.otherCorpusMatch && (
        <Column>
          <ResultsHeading title={`Best match, in ${otherTabName}`} />
          <SearchResultRow {...results.otherCorpusMatch} isFirst isLast />
        </Column>
      )}
      {matches.length > 0 && <ResultsHeading title={formatMatchCount(matches.length)} />}
      {results && matches.length === 0 && (
        <EmptyState
          image={<IconTile icon={SearchX} tone="neutral" size={72} isRound />}
          title={NO_MATCH_TITLE}
          message={searchHint}
        >
          <Button label="Show all guides" variant="tonal" onPress={() => setQuery('')} />
        </EmptyState>
      )}
    </Column>
  );

  return (
    <FlatList
      data={matches}
      keyExtractor={(match) => match.guide.id}
      renderItem={({ item, index }) => (
        <SearchResultRow {...item} isFirst={index === 0} isLast={index === matches.length - 1} />
      )}
      ListHeaderComponent={listHeader}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: 6, paddingLeft: 2 },
});
