import { useLocalSearchParams } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDiscardConfirmation } from '../../../common/forms/use-discard-confirmation';
import { SheetScreen } from '../../../common/screen/sheet-screen';
import { useTrip } from '../../../database/trip-hooks';
import type { Trip } from '../../../domain/trips/trip';
import {
  appendNotesParagraph,
  buildTripPlanMessage,
  hasNotesParagraph,
  MAX_TRIP_PLAN_CHARACTERS,
  removeNotesParagraph,
} from '../../../domain/trips/trip-plan-message';
import { useServices } from '../../../services/services-context';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { FieldError } from '../../../ui/field';
import { SwitchRow } from '../../../ui/switch-row';
import { TextField } from '../../../ui/text-field';
import { RecordGate } from '../record-gate';

const SHEET_TITLE = 'Share trip plan';

function TripPlanEditor({ trip }: { trip: Trip }): ReactElement {
  const { sharing } = useServices();
  const [message, setMessage] = useState(() => buildTripPlanMessage(trip));
  const [hasUnsentEdits, setHasUnsentEdits] = useState(false);
  const [hasShareFailed, setHasShareFailed] = useState(false);
  useDiscardConfirmation(hasUnsentEdits);

  /** Edits the message in place, so that the user's other edits are kept. */
  function setNotesIncluded(isIncluded: boolean): void {
    const editNotes = isIncluded ? appendNotesParagraph : removeNotesParagraph;
    setMessage(editNotes(message, trip.notes));
  }

  function editMessage(text: string): void {
    setMessage(text);
    setHasUnsentEdits(true);
  }

  /** `shareText` may never resolve, so the edits count as sent until it reports a failure. */
  async function sendMessage(): Promise<void> {
    setHasUnsentEdits(false);
    setHasShareFailed(false);
    if ((await sharing.shareText(message)) === 'opened') return;
    setHasShareFailed(true);
    if (hasUnsentEdits) setHasUnsentEdits(true);
  }

  return (
    <SheetScreen
      title={SHEET_TITLE}
      footer={
        <>
          {hasShareFailed && <FieldError message="The share sheet did not open. Try again." />}
          <Button
            label="Send"
            icon={Share}
            isDisabled={message.trim() === ''}
            onPress={sendMessage}
          />
        </>
      }
    >
      <Banner
        tone="amber"
        icon={BellOff}
        title="This app alerts nobody"
        message="Send the plan to someone who will act if you are late, and tell them when you are back."
      />
      {trip.notes ? (
        <Card isFlush>
          <SwitchRow
            title="Include trip notes"
            subtitle="Nothing from your log is shared."
            isOn={hasNotesParagraph(message)}
            onChange={setNotesIncluded}
          />
        </Card>
      ) : null}
      <TextField
        label="Message"
        note="Tap to edit"
        value={message}
        maxCharacters={MAX_TRIP_PLAN_CHARACTERS}
        multiline
        autoComplete="off"
        onChangeText={editMessage}
        style={styles.message}
      />
    </SheetScreen>
  );
}

export function TripPlanSheet(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId?: string }>();
  return (
    <RecordGate key={tripId} query={useTrip(tripId)} sheetTitle={SHEET_TITLE}>
      {(trip) => <TripPlanEditor trip={trip} />}
    </RecordGate>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 360 },
});
