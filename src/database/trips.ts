import * as v from 'valibot';

import { TRIP_STATUSES, type Trip } from '../domain/trips/trip';
import { selectFirstRow, type SqlExecutor } from './sql';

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

const TRIP_COLUMNS = `id, title, start_date AS startDate, end_date AS endDate,
  expected_return_time AS expectedReturnTime, notes, status, created_at AS createdAt`;

export function findActiveTrip(sql: SqlExecutor): Promise<Trip | null> {
  return selectFirstRow(
    sql,
    tripRowSchema,
    `SELECT ${TRIP_COLUMNS} FROM trips WHERE status = 'active'`,
  );
}
