import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Trip } from '../../../domain/trips/trip';
import { formatExpectedReturn, formatTripDates } from '../../../domain/trips/trip-text';
import { useServices } from '../../../services/services-context';
import { Button } from '../../../ui/button';
import { Icon, type IconComponent } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Tag } from '../../../ui/tag';
import { Text } from '../../../ui/text';
import { openTripPlan } from '../trip-routes';
import { STATUS_TAGS } from '../trip-status';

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
  onActivate: () => void;
}

export function TripHeading({ trip, today, onActivate }: TripHeadingProps): ReactElement {
  const { locale } = useServices();
  const expectedReturn = formatExpectedReturn(trip, locale.uses24HourClock());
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
      {trip.notes ? <Text selectable>{trip.notes}</Text> : null}
      {trip.status === 'planned' && (
        <Row isWrapping style={styles.actions}>
          <Button
            label="Make active"
            icon={Route}
            isCompact
            onPress={onActivate}
            style={styles.action}
          />
          <Button
            label="Share trip plan"
            icon={Share}
            variant="secondary"
            isCompact
            onPress={() => openTripPlan(trip.id)}
            style={styles.action}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 6 },
  action: { flexGrow: 1 },
});
