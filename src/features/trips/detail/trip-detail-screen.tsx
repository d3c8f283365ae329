import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useTrip } from '../../../database/trip-hooks';
import { RecordGate } from '../record-gate';
import { TripDetail } from './trip-detail';

export function TripDetailScreen(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return (
    <RecordGate key={tripId} query={useTrip(tripId)}>
      {(trip) => <TripDetail trip={trip} />}
    </RecordGate>
  );
}
