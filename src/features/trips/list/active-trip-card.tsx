import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEntryCounts } from '../../../database/trip-hooks';
import type { TripSummary } from '../../../domain/trips/trip-list';
import { formatTripDates } from '../../../domain/trips/trip-text';
import { TouchableCard } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { RADIUS, useColors } from '../../../ui/theme';
import { openTrip } from '../trip-routes';
import { TripCover } from './trip-cover';

const COUNTED_KINDS = [
  { kind: 'photo', icon: ImageIcon, noun: 'photo' },
  { kind: 'voice', icon: Mic, noun: 'voice note' },
  { kind: 'text', icon: Pencil, noun: 'note' },
] as const;

function ActiveBadge(): ReactElement {
  const colors = useColors();
  return (
    <Row gap={6} style={[styles.badge, { backgroundColor: colors.primary }]}>
      <View style={[styles.dot, { backgroundColor: colors.onPrimary }]} />
      <Text variant="caption" color="onPrimary" isStrong>
        Active
      </Text>
    </Row>
  );
}

export function ActiveTripCard({
  trip,
  today,
}: {
  trip: TripSummary;
  today: string;
}): ReactElement {
  const { data: entryCounts } = useEntryCounts(trip.id);
  const dates = formatTripDates(trip, today);
  const counts = COUNTED_KINDS.map((entry) => ({
    ...entry,
    count: entryCounts?.[entry.kind] ?? 0,
  }));
  const countLabels = counts.map(({ count, noun }) => `${count} ${noun}${count === 1 ? '' : 's'}`);

  return (
    <TouchableCard
      isFlush
      label={[trip.title, 'Active', dates, ...countLabels].join(', ')}
      onPress={() => openTrip(trip.id)}
    >
      <TripCover trip={trip} style={styles.cover} />
      <ActiveBadge />
      <Row style={styles.body}>
        <Column isFlexible gap={2}>
          <Text variant="title">{trip.title}</Text>
          <Text variant="caption" color="textMuted">
            {dates}
          </Text>
          <Row gap={16} isWrapping style={styles.counts}>
            {counts.map(({ kind, icon, count }) => (
              <Row key={kind} gap={6}>
                <Icon icon={icon} size={17} />
                <Text variant="caption" color="textMuted" isTabular>
                  {count}
                </Text>
              </Row>
            ))}
          </Row>
        </Column>
        <Icon icon={ChevronRight} />
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 360 / 160 },
  badge: {
    position: 'absolute',
    top: 12,
    left: 12,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
  body: { padding: 14, paddingRight: 12 },
  counts: { marginTop: 8, rowGap: 4 },
});
