import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FormFooter } from '../../../common/forms/form-footer';
import { SaveErrorBanner } from '../../../common/forms/save-error-banner';
import { useForm } from '../../../common/forms/use-form';
import { SheetScreen } from '../../../common/screen/sheet-screen';
import { useDatabase } from '../../../database/database-context';
import type { SqlExecutor } from '../../../database/sql';
import { insertEntry, updateNote } from '../../../database/trip-entries';
import { useNote, useTrip } from '../../../database/trip-hooks';
import type { NoteItem } from '../../../domain/trips/timeline';
import { MAX_NOTE_CHARACTERS, noteFormSchema } from '../../../domain/trips/trip-schemas';
import { useServices } from '../../../services/services-context';
import { Button } from '../../../ui/button';
import { TextField } from '../../../ui/text-field';
import { RecordGate } from '../record-gate';
import { useDeleteEntry } from '../use-delete-entry';
import { useWriteAction } from '../use-write-action';

interface NoteFormProps {
  title: string;
  /** The note to edit. */
  note?: NoteItem;
  writeNote: (sql: SqlExecutor, text: string) => Promise<void>;
}

function NoteForm({ title, note, writeNote }: NoteFormProps): ReactElement {
  const database = useDatabase();
  const { failure, runWrite } = useWriteAction();
  const deleteEntry = useDeleteEntry('note', runWrite);
  const form = useForm({
    initialValues: { text: note?.text ?? '' },
    schema: noteFormSchema,
    async save({ text }) {
      await database.write((sql) => writeNote(sql, text));
      return 'saved';
    },
  });

  async function deleteNote(entryId: string): Promise<void> {
    if (await deleteEntry(entryId)) form.close();
  }

  return (
    <SheetScreen
      title={title}
      footer={<FormFooter form={form} failureTitle="The note was not saved" />}
    >
      <TextField
        label="Note"
        placeholder="What happened?"
        value={form.values.text}
        error={form.errors.text}
        maxCharacters={MAX_NOTE_CHARACTERS}
        multiline
        autoFocus={!note}
        autoComplete="off"
        onChangeText={(text) => form.setValue('text', text)}
        style={styles.input}
      />
      {failure && <SaveErrorBanner {...failure} />}
      {note && (
        <Button
          label="Delete note"
          icon={Trash}
          variant="dangerTonal"
          isCompact
          onPress={() => deleteNote(note.id)}
        />
      )}
    </SheetScreen>
  );
}

function NewNoteForm({ tripId }: { tripId: string | undefined }): ReactElement {
  const { ids } = useServices();
  const [entryId] = useState(() => ids.createUuid());
  return (
    <RecordGate query={useTrip(tripId)} sheetTitle="New note">
      {(trip) => (
        <NoteForm
          title="New note"
          writeNote={(sql, text) =>
            insertEntry(sql, trip.id, { kind: 'text', id: entryId, text, occurredAt: Date.now() })
          }
        />
      )}
    </RecordGate>
  );
}

function EditNoteForm({ entryId }: { entryId: string }): ReactElement {
  return (
    <RecordGate query={useNote(entryId)} sheetTitle="Edit note">
      {(note) => (
        <NoteForm
          title="Edit note"
          note={note}
          writeNote={(sql, text) => updateNote(sql, note.id, text)}
        />
      )}
    </RecordGate>
  );
}

export function NoteSheet(): ReactElement {
  const { tripId, entryId } = useLocalSearchParams<{ tripId?: string; entryId?: string }>();
  return entryId ? (
    <EditNoteForm key={entryId} entryId={entryId} />
  ) : (
    <NewNoteForm key={tripId} tripId={tripId} />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 200 },
});
