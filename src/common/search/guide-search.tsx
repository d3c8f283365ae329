import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SearchField } from '../../ui/search-field';
import { SCREEN_CONTENT_STYLE } from '../screen/screen-frame';

interface GuideSearchProps {
  corpus: 'camping' | 'firstaid';
  label: string;
  /** Displayed while the query is empty. */
  children: ReactNode;
}

export function GuideSearch({ label, children }: GuideSearchProps): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <ScrollView contentContainerStyle={[SCREEN_CONTENT_STYLE, { gap: 12 }]}>
      <SearchField label={label} value={query} onChangeText={setQuery} />
      {children}
    </ScrollView>
  );
}
