import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';

import { SaveErrorBanner } from '../../../common/forms/save-error-banner';
import { useDatabase } from '../../../database/database-context';
import { useDueTrip } from '../../../database/trip-hooks';
import { activateTrip } from '../../../database/trips';
import type { Trip } from '../../../domain/trips/trip';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { openTripForm } from '../trip-routes';
import { useWriteAction } from '../use-write-action';

interface DueTripBannerProps {
  activeTrip: Trip | null;
  today: string;
}

/** Confirms a switch to a due trip or, with none active, announces its automatic activation. */
export function DueTripBanner({ activeTrip, today }: DueTripBannerProps): ReactElement | null {
  const database = useDatabase();
  const { data: dueTrip } = useDueTrip(today);
  const { failure, runWrite } = useWriteAction();
  const [declinedTripId, setDeclinedTripId] = useState<string | null>(null);
  if (!dueTrip || (activeTrip && dueTrip.id === declinedTripId)) return null;

  function activateDueTrip(tripId: string): Promise<boolean> {
    return runWrite('The trip was not made active', () =>
      database.write((sql) => activateTrip(sql, tripId, today)),
    );
  }

  const message = activeTrip
    ? `Making it active ends “${activeTrip.title}”.`
    : 'It becomes active by itself when you next open the app.';
  return (
    <>
      <Banner
        tone="blue"
        icon={CalendarClock}
        title={`“${dueTrip.title}” is due to start`}
        message={message}
      >
        <Button label="Make active" isCompact onPress={() => activateDueTrip(dueTrip.id)} />
        {activeTrip ? (
          <Button
            label="Not now"
            variant="surface"
            isCompact
            onPress={() => setDeclinedTripId(dueTrip.id)}
          />
        ) : (
          <Button
            label="Edit trip"
            variant="surface"
            isCompact
            onPress={() => openTripForm(dueTrip.id)}
          />
        )}
      </Banner>
      {failure && <SaveErrorBanner {...failure} />}
    </>
  );
}
