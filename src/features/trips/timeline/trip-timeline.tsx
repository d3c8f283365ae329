import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useMemo, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { DatabaseFallback } from '../../../common/database-gate';
import { SCREEN_CONTENT_STYLE } from '../../../common/screen/screen-frame';
import { useTimeline } from '../../../database/trip-hooks';
import { groupTimeline, type TimelineRow } from '../../../domain/trips/timeline';
import type { TripStatus } from '../../../domain/trips/trip';
import { EmptyState } from '../../../ui/empty-state';
import { IconTile } from '../../../ui/icon';
import { TimelineRowView, type TimelineContext } from './timeline-row-view';

/** In viewport heights. It keeps at most 40 rows mounted on the tallest phone. */
const WINDOW_SIZE = 2.4;
const INITIAL_ROW_COUNT = 8;

const EMPTY_MESSAGES: Record<TripStatus, string> = {
  planned: 'Once this trip is active, the guides and SOS tools you use will appear here too.',
  active: 'Add a note or a photo. The guides and SOS tools you use appear here too.',
  ended: 'You can still add notes, voice notes and photos.',
};

interface TripTimelineProps extends TimelineContext {
  header: ReactElement;
  listRef: Ref<FlatList<TimelineRow>>;
}

export function TripTimeline(props: TripTimelineProps): ReactElement {
  const { header, listRef, ...context } = props;
  const timeline = useTimeline(context.trip.id);
  const rows = useMemo(() => groupTimeline(timeline.data ?? []), [timeline.data]);

  const emptyState = (
    <EmptyState
      image={<IconTile icon={NotebookPen} tone="green" size={88} isRound />}
      title="Nothing logged yet"
      message={EMPTY_MESSAGES[context.trip.status]}
    />
  );
  const hasFailedAfterLoading = timeline.isError && rows.length > 0;

  return (
    <FlatList
      ref={listRef}
      aria-label="Trip log"
      data={rows}
      keyExtractor={(row) => row.item.id}
      renderItem={({ item: row }) => <TimelineRowView row={row} {...context} />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={timeline.data ? emptyState : <DatabaseFallback query={timeline} />}
      ListFooterComponent={
        hasFailedAfterLoading ? <DatabaseFallback query={timeline} isCompact /> : null
      }
      onEndReached={timeline.loadNextPage}
      onEndReachedThreshold={1}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, marginBottom: 18 },
});
