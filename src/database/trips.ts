import * as v from 'valibot';

import { TRIP_STATUSES, type Trip, type TripInput } from '../domain/trips/trip';
import type { TripSummary } from '../domain/trips/trip-list';
import { selectFirstRow, selectRows, type SqlExecutor } from './sql';

export const TRIP_PAGE_SIZE = 20;

const tripRowSchema = v.object({
  id: v.string(),
  title: v.string(),
  startDate: v.string(),
  endDate: v.nullable(v.string()),
  expectedReturnTime: v.nullable(v.string()),
  notes: v.string(),
  status: v.picklist(TRIP_STATUSES),
  createdAt: v.number(),
});

const summaryRowSchema = v.object({ ...tripRowSchema.entries, coverPath: v.nullable(v.string()) });

const TRIP_COLUMNS = `id, title, start_date AS startDate, end_date AS endDate,
  expected_return_time AS expectedReturnTime, notes, status, created_at AS createdAt`;

const SELECT_TRIPS = `SELECT ${TRIP_COLUMNS} FROM trips`;

const SELECT_SUMMARIES = `SELECT ${TRIP_COLUMNS},
  (SELECT file_path FROM trip_entries WHERE trip_id = trips.id AND kind = 'photo'
   ORDER BY created_at DESC, id DESC LIMIT 1) AS coverPath
  FROM trips`;

export function findTrip(sql: SqlExecutor, tripId: string): Promise<Trip | null> {
  return selectFirstRow(sql, tripRowSchema, `${SELECT_TRIPS} WHERE id = ?`, [tripId]);
}

export function findActiveTrip(sql: SqlExecutor): Promise<TripSummary | null> {
  return selectFirstRow(sql, summaryRowSchema, `${SELECT_SUMMARIES} WHERE status = 'active'`);
}

/** The planned trip that started last, among those whose dates include `today`. */
export function findDueTrip(sql: SqlExecutor, today: string): Promise<Trip | null> {
  return selectFirstRow(
    sql,
    tripRowSchema,
    `${SELECT_TRIPS}
     WHERE status = 'planned' AND start_date <= ? AND (end_date IS NULL OR end_date >= ?)
     ORDER BY start_date DESC, created_at DESC LIMIT 1`,
    [today, today],
  );
}

/** The planned and ended trips that follow `previousTrip`, latest start date first. */
export function listTripPage(sql: SqlExecutor, previousTrip: Trip | null): Promise<TripSummary[]> {
  const cursorCondition = previousTrip ? 'AND (start_date, created_at, id) < (?, ?, ?)' : '';
  return selectRows(
    sql,
    summaryRowSchema,
    `${SELECT_SUMMARIES} WHERE status <> 'active' ${cursorCondition}
     ORDER BY start_date DESC, created_at DESC, id DESC LIMIT ${TRIP_PAGE_SIZE}`,
    previousTrip ? [previousTrip.startDate, previousTrip.createdAt, previousTrip.id] : [],
  );
}

/** Inserts a planned trip, or updates the trip with `tripId` and keeps its status. */
export async function upsertTrip(
  sql: SqlExecutor,
  tripId: string,
  { title, startDate, endDate, expectedReturnTime, notes }: TripInput,
  now: number,
): Promise<void> {
  await sql.execute(
    `INSERT INTO trips
       (id, title, start_date, end_date, expected_return_time, notes, status, created_at)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, 'planned', ?7)
     ON CONFLICT (id) DO UPDATE
     SET title = ?2, start_date = ?3, end_date = ?4, expected_return_time = ?5, notes = ?6`,
    [tripId, title, startDate, endDate, expectedReturnTime, notes, now],
  );
}

/** An empty end date becomes `today`, or the start date when that is later. */
export async function endTrip(sql: SqlExecutor, tripId: string, today: string): Promise<void> {
  await sql.execute(
    `UPDATE trips SET status = 'ended', end_date = coalesce(end_date, max(start_date, ?))
     WHERE id = ?`,
    [today, tripId],
  );
}

/** Ends any other active trip. */
export async function activateTrip(sql: SqlExecutor, tripId: string, today: string): Promise<void> {
  if (!(await findTrip(sql, tripId))) throw new Error(`Unknown tripId "${tripId}"`);
  const activeTrip = await findActiveTrip(sql);
  if (activeTrip && activeTrip.id !== tripId) await endTrip(sql, activeTrip.id, today);
  await sql.execute(`UPDATE trips SET status = 'active' WHERE id = ?`, [tripId]);
}

/** Resolves to whether a trip was activated. It never ends a trip, which needs confirmation. */
export async function activateDueTrip(sql: SqlExecutor, today: string): Promise<boolean> {
  const dueTrip = await findDueTrip(sql, today);
  if (!dueTrip || (await findActiveTrip(sql))) return false;
  await activateTrip(sql, dueTrip.id, today);
  return true;
}

/** Cascades to the trip's entries and usage events. `deleteOrphanFiles` then removes its files. */
export async function deleteTrip(sql: SqlExecutor, tripId: string): Promise<void> {
  // The handover still needs the care events of an open incident.
  await sql.execute(
    `DELETE FROM care_events WHERE trip_id = ?
     AND incident_id IN (SELECT id FROM care_incidents WHERE closed_at IS NOT NULL)`,
    [tripId],
  );
  await sql.execute('DELETE FROM trips WHERE id = ?', [tripId]);
}
