import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { DatabaseFallback } from '../../../common/database-gate';
import { Illustration } from '../../../common/illustration';
import { PreparationCard } from '../../../common/preparation/preparation-card';
import { SCREEN_CONTENT_STYLE } from '../../../common/screen/screen-frame';
import { TabScreen } from '../../../common/screen/tab-screen';
import { useActiveTrip, useInactiveTrips } from '../../../database/trip-hooks';
import { groupTrips, type TripSummary } from '../../../domain/trips/trip-list';
import { Button, IconButton } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { RADIUS } from '../../../ui/theme';
import { FailedSavesBanner } from '../failed-saves-banner';
import { openTripForm } from '../trip-routes';
import { useToday } from '../use-today';
import { ActiveTripCard } from './active-trip-card';
import { DueTripBanner } from './due-trip-banner';
import { TripListRowView } from './trip-list-row-view';

function NoTripsState(): ReactElement {
  return (
    <EmptyState
      image={<Illustration name="landscape-sunset" isDecorative style={styles.emptyImage} />}
      title="No trips yet — create one before you set out"
      message="Notes, photos and the guides you use are kept together, on this phone only."
    />
  );
}

interface TripListProps {
  activeTrip: TripSummary | null;
  inactiveTrips: TripSummary[];
  onEndReached: () => void;
}

function TripList({ activeTrip, inactiveTrips, onEndReached }: TripListProps): ReactElement {
  const today = useToday();
  const rows = useMemo(() => groupTrips(inactiveTrips, today), [inactiveTrips, today]);
  const hasTrips = activeTrip !== null || rows.length > 0;
  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => row.trip.id}
      renderItem={({ item: row }) => <TripListRowView {...row} />}
      ListHeaderComponent={
        <>
          <FailedSavesBanner />
          <DueTripBanner activeTrip={activeTrip} today={today} />
          {activeTrip && <ActiveTripCard trip={activeTrip} today={today} />}
          {!hasTrips && <NoTripsState />}
          <PreparationCard />
        </>
      }
      ListHeaderComponentStyle={[styles.header, !hasTrips && styles.emptyHeader]}
      onEndReached={onEndReached}
      windowSize={5}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    />
  );
}

export function TripsScreen(): ReactElement {
  const activeTrip = useActiveTrip();
  const inactiveTrips = useInactiveTrips();
  const settingsButton = (
    <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
  );

  if (activeTrip.data === undefined || inactiveTrips.data === undefined) {
    return (
      <TabScreen title="Trips" headerAction={settingsButton}>
        <DatabaseFallback query={{ isError: activeTrip.isError || inactiveTrips.isError }} />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title="Trips"
      headerAction={settingsButton}
      isScrollable={false}
      footer={<Button label="New trip" icon={Plus} onPress={() => openTripForm()} />}
    >
      <TripList
        activeTrip={activeTrip.data}
        inactiveTrips={inactiveTrips.data}
        onEndReached={inactiveTrips.loadNextPage}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 14, marginBottom: 14 },
  emptyHeader: { flexGrow: 1 },
  emptyImage: {
    width: 220,
    aspectRatio: 220 / 150,
    borderTopLeftRadius: 110,
    borderTopRightRadius: 110,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
