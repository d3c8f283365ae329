import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TripListRow, TripPeriod } from '../../../domain/trips/trip-list';
import { formatDateRange } from '../../../domain/trips/trip-text';
import { ListCell, ListRow } from '../../../ui/list';
import { SectionHeader } from '../../../ui/section-header';
import { RADIUS } from '../../../ui/theme';
import { openTrip } from '../trip-routes';
import { STATUS_TAGS } from '../trip-status';
import { TripCover } from './trip-cover';

const PERIOD_TITLES: Record<TripPeriod, string> = {
  upcoming: 'Upcoming',
  today: 'Today',
  earlier: 'Earlier',
};

export const TripListRowView = memo(function TripListRowView(row: TripListRow) {
  const { trip, period, isFirstInPeriod, isLastInPeriod } = row;
  return (
    <View style={isLastInPeriod && styles.lastInPeriod}>
      {isFirstInPeriod && (
        <View style={styles.periodHeader}>
          <SectionHeader title={PERIOD_TITLES[period]} />
        </View>
      )}
      <ListCell isFirst={isFirstInPeriod} isLast={isLastInPeriod}>
        <ListRow
          title={trip.title}
          subtitle={`${formatDateRange(trip)} · ${STATUS_TAGS[trip.status].label}`}
          leading={<TripCover trip={trip} style={styles.thumbnail} />}
          onPress={() => openTrip(trip.id)}
        />
      </ListCell>
    </View>
  );
});

const styles = StyleSheet.create({
  lastInPeriod: { marginBottom: 16 },
  periodHeader: { marginBottom: 10 },
  thumbnail: { width: 58, height: 58, borderRadius: RADIUS.small },
});
