import { useLocalSearchParams } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';

import { FormFooter } from '../../../common/forms/form-footer';
import { useForm } from '../../../common/forms/use-form';
import { SheetScreen } from '../../../common/screen/sheet-screen';
import { useDatabase } from '../../../database/database-context';
import { useTrip } from '../../../database/trip-hooks';
import { activateTrip, upsertTrip } from '../../../database/trips';
import type { Trip } from '../../../domain/trips/trip';
import {
  MAX_TRIP_NOTES_CHARACTERS,
  MAX_TRIP_TITLE_CHARACTERS,
  tripFormSchema,
  type TripFormValues,
} from '../../../domain/trips/trip-schemas';
import { useServices } from '../../../services/services-context';
import { Card } from '../../../ui/card';
import { IconTile } from '../../../ui/icon';
import { SwitchRow } from '../../../ui/switch-row';
import { TextField } from '../../../ui/text-field';
import { RecordGate } from '../record-gate';
import { useConfirmActivation } from '../use-confirm-activation';
import { useToday } from '../use-today';
import { TripDateFields } from './trip-date-fields';

function getInitialValues(trip: Trip | undefined, today: string): TripFormValues {
  return {
    title: trip?.title ?? '',
    startDate: trip?.startDate ?? today,
    endDate: trip?.endDate ?? null,
    expectedReturnTime: trip?.expectedReturnTime ?? null,
    notes: trip?.notes ?? '',
    shouldActivate: false,
  };
}

/** Says what the switch's position leads to, because a planned trip also activates by itself. */
function describeActivation(values: TripFormValues, isEnded: boolean, today: string): string {
  if (values.shouldActivate) return 'Logs the guides and SOS tools you use from now on.';
  if (isEnded) return 'If left off, this trip stays ended.';
  if (values.endDate !== null && values.endDate < today) return 'If left off, it stays inactive.';
  return values.startDate > today
    ? 'If left off, it starts on its start date.'
    : 'If left off, it starts when you next open the app.';
}

function TripForm({ trip }: { trip?: Trip }): ReactElement {
  const { ids } = useServices();
  const database = useDatabase();
  const today = useToday();
  const confirmActivation = useConfirmActivation();
  const [tripId] = useState(() => trip?.id ?? ids.createUuid());
  const [initialStatus] = useState(trip?.status);

  async function saveTrip(values: TripFormValues): Promise<'saved' | 'canceled'> {
    // The trip may have activated by itself while the form was open.
    const needsActivation = values.shouldActivate && trip?.status !== 'active';
    if (needsActivation && !(await confirmActivation(values.title))) return 'canceled';
    await database.write(async (sql) => {
      await upsertTrip(sql, tripId, values, Date.now());
      if (needsActivation) await activateTrip(sql, tripId, today);
    });
    return 'saved';
  }

  const form = useForm({
    initialValues: getInitialValues(trip, today),
    schema: tripFormSchema,
    save: saveTrip,
  });
  const { values, errors, setValue } = form;

  return (
    <SheetScreen
      title={trip ? 'Edit trip' : 'New trip'}
      footer={<FormFooter form={form} failureTitle="The trip was not saved" />}
    >
      <TextField
        label="Title"
        placeholder="Where to?"
        value={values.title}
        error={errors.title}
        maxCharacters={MAX_TRIP_TITLE_CHARACTERS}
        autoCapitalize="sentences"
        autoComplete="off"
        returnKeyType="done"
        onChangeText={(title) => setValue('title', title)}
      />
      <TripDateFields form={form} />
      {initialStatus !== 'active' && (
        <Card isFlush>
          <SwitchRow
            title="Make active"
            subtitle={describeActivation(values, initialStatus === 'ended', today)}
            leading={<IconTile icon={Route} tone="green" />}
            isOn={values.shouldActivate}
            onChange={(isOn) => setValue('shouldActivate', isOn)}
          />
        </Card>
      )}
      <TextField
        label="Notes"
        note="Optional"
        placeholder="Route, companions, where you parked"
        value={values.notes}
        error={errors.notes}
        maxCharacters={MAX_TRIP_NOTES_CHARACTERS}
        multiline
        autoComplete="off"
        onChangeText={(notes) => setValue('notes', notes)}
      />
    </SheetScreen>
  );
}

function EditTripForm({ tripId }: { tripId: string }): ReactElement {
  return (
    <RecordGate query={useTrip(tripId)} sheetTitle="Edit trip">
      {(trip) => <TripForm trip={trip} />}
    </RecordGate>
  );
}

export function TripFormSheet(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId?: string }>();
  return tripId ? <EditTripForm key={tripId} tripId={tripId} /> : <TripForm />;
}
