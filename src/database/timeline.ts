import * as v from 'valibot';

import type { TimelineItem } from '../domain/trips/timeline';
import { selectRows, type SqlExecutor } from './sql';
import { itemColumns, noteRowSchema, photoRowSchema, voiceRowSchema } from './trip-entries';

export const TIMELINE_PAGE_SIZE = 30;

// Target and care kinds are plain strings, so that a value which the app has dropped still lists.
const timelineRowSchema = v.variant('kind', [
  noteRowSchema,
  photoRowSchema,
  voiceRowSchema,
  v.object({
    ...itemColumns,
    kind: v.literal('usage'),
    targetType: v.string(),
    targetId: v.string(),
  }),
  v.object({ ...itemColumns, kind: v.literal('care'), careKind: v.string() }),
]);

// SQLite merges the three `*_by_time` indexes and stops at the limit, without sorting.
const SELECT_PAGE = `
  SELECT id, created_at AS occurredAt, utc_offset_minutes AS utcOffsetMinutes, kind,
    text, file_path AS filePath, duration_sec AS durationSec, levels,
    NULL AS targetType, NULL AS targetId, NULL AS careKind
  FROM trip_entries WHERE trip_id = ?1 AND (created_at, id) < (?2, ?3)
  UNION ALL
  SELECT id, occurred_at, utc_offset_minutes, 'usage',
    NULL, NULL, NULL, NULL,
    target_type, target_id, NULL
  FROM usage_events WHERE trip_id = ?1 AND (occurred_at, id) < (?2, ?3)
  UNION ALL
  SELECT id, occurred_at, utc_offset_minutes, 'care',
    NULL, NULL, NULL, NULL,
    NULL, NULL, kind
  FROM care_events WHERE trip_id = ?1 AND (occurred_at, id) < (?2, ?3)
  ORDER BY occurredAt DESC, id DESC LIMIT ${TIMELINE_PAGE_SIZE}`;

const FIRST_PAGE_CURSOR = { occurredAt: Number.MAX_SAFE_INTEGER, id: '' };

/** The entries, usage events and care events that follow `previousItem`, newest first. */
export function listTimelinePage(
  sql: SqlExecutor,
  tripId: string,
  previousItem: TimelineItem | null,
): Promise<TimelineItem[]> {
  const { occurredAt, id } = previousItem ?? FIRST_PAGE_CURSOR;
  return selectRows(sql, timelineRowSchema, SELECT_PAGE, [tripId, occurredAt, id]);
}
