import { getUtcOffsetMinutes } from '../domain/trips/calendar-date';
import type { UsageTarget } from '../domain/usage-target';
import type { SqlExecutor } from './sql';

const MERGE_WINDOW_MS = 10 * 60_000;

/** Writes nothing without an active trip, or within 10 minutes of the target's recorded event. */
export async function recordUsageEvent(
  sql: SqlExecutor,
  eventId: string,
  { targetType, targetId }: UsageTarget,
  now: number,
): Promise<void> {
  const toolName = targetType === 'tool' ? targetId : null;
  // The upper bound ignores events that lie in the future after the clock was set back.
  await sql.execute(
    `INSERT INTO usage_events
       (id, trip_id, target_type, target_id, tool_name, occurred_at, utc_offset_minutes)
     SELECT ?1, trips.id, ?2, ?3, ?4, ?5, ?6 FROM trips
     WHERE status = 'active' AND NOT EXISTS (
       SELECT 1 FROM usage_events
       WHERE trip_id = trips.id AND target_type = ?2 AND target_id = ?3
         AND occurred_at > ?5 - ?7 AND occurred_at < ?5 + ?7
     )`,
    [eventId, targetType, targetId, toolName, now, getUtcOffsetMinutes(now), MERGE_WINDOW_MS],
  );
}
