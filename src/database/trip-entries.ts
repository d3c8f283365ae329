import * as v from 'valibot';

import { getUtcOffsetMinutes } from '../domain/trips/calendar-date';
import type { NewItem, NoteItem, PhotoItem, VoiceItem } from '../domain/trips/timeline';
import { selectFirstRow, selectRows, type SqlExecutor } from './sql';

export const itemColumns = { id: v.string(), occurredAt: v.number(), utcOffsetMinutes: v.number() };

const ENTRY_COLUMNS = 'id, kind, created_at AS occurredAt, utc_offset_minutes AS utcOffsetMinutes';

export const noteRowSchema = v.object({
  ...itemColumns,
  kind: v.literal('text'),
  text: v.string(),
});

export const photoRowSchema = v.object({
  ...itemColumns,
  kind: v.literal('photo'),
  filePath: v.string(),
});

export const voiceRowSchema = v.object({
  ...itemColumns,
  kind: v.literal('voice'),
  filePath: v.string(),
  durationSec: v.number(),
  levels: v.pipe(v.string(), v.parseJson(), v.array(v.number())),
});

const countsRowSchema = v.object({ photo: v.number(), voice: v.number(), text: v.number() });

export type EntryCounts = v.InferOutput<typeof countsRowSchema>;

export async function insertEntry(
  sql: SqlExecutor,
  tripId: string,
  entry: NewItem<NoteItem> | NewItem<PhotoItem> | NewItem<VoiceItem>,
): Promise<void> {
  const { id, kind, occurredAt } = entry;
  const utcOffsetMinutes = getUtcOffsetMinutes(occurredAt);
  const text = entry.kind === 'text' ? entry.text : null;
  const filePath = entry.kind === 'text' ? null : entry.filePath;
  const durationSec = entry.kind === 'voice' ? entry.durationSec : null;
  const levels = entry.kind === 'voice' ? JSON.stringify(entry.levels) : null;
  // A COMMIT can report a failure after it took effect; the retry then finds its own row.
  await sql.execute(
    `INSERT INTO trip_entries
       (id, trip_id, kind, text, file_path, duration_sec, levels, created_at, utc_offset_minutes)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET text = excluded.text`,
    [id, tripId, kind, text, filePath, durationSec, levels, occurredAt, utcOffsetMinutes],
  );
}

export function findNote(sql: SqlExecutor, entryId: string): Promise<NoteItem | null> {
  return selectFirstRow(
    sql,
    noteRowSchema,
    `SELECT ${ENTRY_COLUMNS}, text FROM trip_entries WHERE id = ? AND kind = 'text'`,
    [entryId],
  );
}

export async function updateNote(sql: SqlExecutor, entryId: string, text: string): Promise<void> {
  await sql.execute('UPDATE trip_entries SET text = ? WHERE id = ?', [text, entryId]);
}

/** `deleteOrphanFiles` then removes the entry's file. */
export async function deleteEntry(sql: SqlExecutor, entryId: string): Promise<void> {
  await sql.execute('DELETE FROM trip_entries WHERE id = ?', [entryId]);
}

/** Newest first, as in the timeline. */
export function listPhotos(sql: SqlExecutor, tripId: string): Promise<PhotoItem[]> {
  return selectRows(
    sql,
    photoRowSchema,
    `SELECT ${ENTRY_COLUMNS}, file_path AS filePath FROM trip_entries
     WHERE trip_id = ? AND kind = 'photo' ORDER BY created_at DESC, id DESC`,
    [tripId],
  );
}

export async function countEntries(sql: SqlExecutor, tripId: string): Promise<EntryCounts> {
  const [row] = await sql.execute(
    `SELECT
       (SELECT count(*) FROM trip_entries WHERE trip_id = ?1 AND kind = 'photo') AS photo,
       (SELECT count(*) FROM trip_entries WHERE trip_id = ?1 AND kind = 'voice') AS voice,
       (SELECT count(*) FROM trip_entries WHERE trip_id = ?1 AND kind = 'text') AS text`,
    [tripId],
  );
  return v.parse(countsRowSchema, row);
}
