import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatClockTime } from '../../../domain/time-format';
import { getRecordedClockTime, type TimelineRow } from '../../../domain/trips/timeline';
import type { Trip } from '../../../domain/trips/trip';
import { formatDayHeading, formatTripDay } from '../../../domain/trips/trip-text';
import { useServices } from '../../../services/services-context';
import { IconTile } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useColors, useIsLargeText } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { PhotoGridRow } from '../photos/photo-grid-row';
import { openNote } from '../trip-routes';
import type { ClipPlayback } from '../voice/clip-playback';
import { VoiceClipCard } from '../voice/voice-clip-card';
import { describeItem } from './describe-item';

const MARKER_SIZE = 32;
/** With the list's `windowSize`, this bounds the number of mounted rows. */
const MIN_ROW_HEIGHT = 62;

export interface TimelineContext {
  trip: Trip;
  today: string;
  playback: ClipPlayback;
  isRecording: boolean;
  onDeleteClip: (entryId: string) => void;
}

interface TimelineRowProps extends TimelineContext {
  row: TimelineRow;
}

function TimelineRowContent(props: TimelineRowProps): ReactElement {
  const { item, photos } = props.row;
  const { locale } = useServices();
  const timeText = formatClockTime(getRecordedClockTime(item), locale.uses24HourClock());
  const time = (
    <Text variant="caption" color="textMuted" isTabular>
      {timeText}
    </Text>
  );

  switch (item.kind) {
    case 'text':
      return (
        <Touchable
          label={`Note from ${timeText}: ${item.text}`}
          accessibilityHint="Edit or delete this note"
          onPress={() => openNote(item.id)}
          style={styles.note}
        >
          {time}
          <Text>{item.text}</Text>
        </Touchable>
      );
    case 'voice':
      return (
        <Column gap={4}>
          {time}
          <VoiceClipCard
            clip={item}
            timeText={timeText}
            playback={props.playback}
            isDisabled={props.isRecording}
            onDelete={props.onDeleteClip}
          />
        </Column>
      );
    case 'photo':
      return (
        <Column gap={4}>
          {time}
          <PhotoGridRow tripId={props.trip.id} photos={photos} />
        </Column>
      );
    default:
      return (
        <Column gap={2} accessible>
          {time}
          <Text isStrong>{describeItem(item).title}</Text>
        </Column>
      );
  }
}

function DayHeading({ row, trip, today }: TimelineRowProps): ReactElement {
  const tripDay = formatTripDay(trip, row.calendarDate);
  return (
    <Row isSpread isWrapping style={styles.dayHeading}>
      <Text variant="heading" role="heading">
        {formatDayHeading(row.calendarDate, today)}
      </Text>
      {tripDay !== null && (
        <Text variant="caption" color="textMuted" isStrong>
          {tripDay}
        </Text>
      )}
    </Row>
  );
}

export const TimelineRowView = memo(function TimelineRowView(props: TimelineRowProps) {
  const { row } = props;
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { icon, tone } = describeItem(row.item);
  return (
    <View>
      {row.isFirstOfDay && <DayHeading {...props} />}
      <View style={styles.row}>
        {!isLargeText && (
          <View style={styles.rail}>
            <IconTile icon={icon} tone={tone} size={MARKER_SIZE} isRound />
            {!row.isLastOfDay && <View style={[styles.line, { backgroundColor: colors.border }]} />}
          </View>
        )}
        <View style={styles.content}>
          <TimelineRowContent {...props} />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  dayHeading: { marginBottom: 10, rowGap: 0 },
  row: { flexDirection: 'row', gap: 12, minHeight: MIN_ROW_HEIGHT },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  content: { flex: 1, paddingBottom: 16 },
  note: { gap: 2 },
});
