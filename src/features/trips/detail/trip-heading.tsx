import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Trip } from '../../../domain/trips/trip';
import { listSuggestedActions } from '../../../domain/trips/trip-actions';
import { formatExpectedReturn, formatTripDates } from '../../../domain/trips/trip-text';
import { useServices } from '../../../services/services-context';
import { Button } from '../../../ui/button';
import { Icon, type IconComponent } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Tag } from '../../../ui/tag';
import { Text } from '../../../ui/text';
import { STATUS_TAGS } from '../trip-status';
import { TripNotes } from './trip-notes';
import type { TripActions } from './use-trip-actions';

function DetailLine({ icon, text }: { icon: IconComponent; text: string }): ReactElement {
  return (
    <Row>
      <Icon icon={icon} size={16} />
      <Text variant="caption" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}

interface TripHeadingProps {
  trip: Trip;
  today: string;
  actions: TripActions;
  isRecording: boolean;
}

export function TripHeading({ trip, today, actions, isRecording }: TripHeadingProps): ReactElement {
  const { locale } = useServices();
  const expectedReturn = formatExpectedReturn(trip, locale.uses24HourClock());
  const suggestedActions = listSuggestedActions(trip, today);
  return (
    <Column gap={8}>
      <Tag {...STATUS_TAGS[trip.status]} />
      <Text variant="largeTitle" role="heading">
        {trip.title}
      </Text>
      <Column gap={4}>
        <DetailLine icon={Calendar} text={formatTripDates(trip, today)} />
        {expectedReturn && trip.status !== 'ended' ? (
          <DetailLine icon={Clock} text={`Back by ${expectedReturn}`} />
        ) : null}
      </Column>
      {trip.notes ? <TripNotes notes={trip.notes} /> : null}
      {suggestedActions.length > 0 && (
        <Row isWrapping style={styles.actions}>
          {suggestedActions.map((name) => (
            <Button
              key={name}
              label={actions[name].label}
              icon={actions[name].icon}
              variant={name === 'activate' ? 'primary' : 'secondary'}
              isCompact
              isDisabled={isRecording}
              onPress={actions[name].onPress}
              style={styles.action}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 6 },
  action: { flexGrow: 1 },
});
