import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DatabaseFailure } from '../database/database-client';
import { useDatabase } from '../database/database-context';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { EmptyState, LoadingState } from '../ui/empty-state';
import { IconTile } from '../ui/icon';

const FAILURE_TITLE = 'Your saved data did not open';

const FAILURE_MESSAGES: Record<DatabaseFailure, string> = {
  unreadable: 'Nothing has been deleted. Guides, SOS tools and official numbers still work.',
  newerVersion: 'It was saved by a newer version of this app. Update the app to see it again.',
  storageFull: "Your phone's storage is full. Free some space, then retry.",
};

interface DatabaseFallbackProps {
  /** The query that has no data. */
  query: { isError: boolean };
  /** A banner, for one section of a screen whose other content works without the database. */
  isCompact?: boolean;
}

/** The loading or error state of a query, for a screen whose footer also needs the data. */
export function DatabaseFallback({ query, isCompact }: DatabaseFallbackProps): ReactElement {
  const database = useDatabase();
  const status = useStore(database.state, (state) => state.status);
  if (status === 'opening' || (status === 'ready' && !query.isError)) {
    return <LoadingState label="Opening your saved data" />;
  }

  const message = FAILURE_MESSAGES[status === 'ready' ? 'unreadable' : status];
  if (isCompact) {
    return (
      <Banner tone="amber" icon={DatabaseZap} title={FAILURE_TITLE} message={message}>
        <Button
          label="Retry"
          icon={RotateCw}
          variant="surface"
          isCompact
          onPress={database.retry}
        />
      </Banner>
    );
  }
  return (
    <EmptyState
      image={<IconTile icon={DatabaseZap} tone="amber" size={88} isRound />}
      title={FAILURE_TITLE}
      message={message}
    >
      <Button label="Retry" icon={RotateCw} onPress={database.retry} />
    </EmptyState>
  );
}

interface DatabaseGateProps<Data> extends DatabaseFallbackProps {
  query: { data: Data | undefined; isError: boolean };
  children: (data: Data) => ReactNode;
}

/** Renders `children` once `query` has data. A failed refetch keeps them, and so any typed text. */
export function DatabaseGate<Data>(props: DatabaseGateProps<Data>): ReactNode {
  const { query, isCompact, children } = props;
  if (query.data === undefined) return <DatabaseFallback query={query} isCompact={isCompact} />;
  return children(query.data);
}
