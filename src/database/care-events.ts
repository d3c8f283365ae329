import * as v from 'valibot';

import { CARE_EVENT_KINDS, type CareEvent } from '../domain/care-event';
import type { Incident } from '../domain/care/incident';
import { selectRows, type SqlExecutor } from './sql';

const incidentRowSchema = v.object({ id: v.string(), startedAt: v.number() });

const eventRowSchema = v.object({
  id: v.string(),
  incidentId: v.string(),
  kind: v.picklist(CARE_EVENT_KINDS),
  guideId: v.nullable(v.string()),
  occurredAt: v.number(),
});

/** Newest first. */
export async function listOpenIncidents(sql: SqlExecutor): Promise<Incident[]> {
  const incidents = await selectRows(
    sql,
    incidentRowSchema,
    `SELECT id, started_at AS startedAt FROM care_incidents
     WHERE closed_at IS NULL ORDER BY started_at DESC`,
  );
  const events = await selectRows(
    sql,
    eventRowSchema,
    `SELECT id, incident_id AS incidentId, kind, guide_id AS guideId, occurred_at AS occurredAt
     FROM care_events
     WHERE incident_id IN (SELECT id FROM care_incidents WHERE closed_at IS NULL)
     ORDER BY occurred_at`,
  );
  return incidents.map((incident) => ({
    ...incident,
    events: events.flatMap(({ incidentId, ...event }) => (incidentId === incident.id ? event : [])),
  }));
}

/** A new event joins the active trip, if there is one; a stored event keeps its trip. */
async function upsertEvent(sql: SqlExecutor, incidentId: string, event: CareEvent): Promise<void> {
  await sql.execute(
    `INSERT INTO care_events (id, incident_id, trip_id, kind, guide_id, occurred_at)
     VALUES (?, ?, (SELECT id FROM trips WHERE status = 'active'), ?, ?, ?)
     ON CONFLICT (id) DO UPDATE
     SET incident_id = excluded.incident_id, occurred_at = excluded.occurred_at`,
    [event.id, incidentId, event.kind, event.guideId, event.occurredAt],
  );
}

export interface StoredIncident extends Incident {
  closedAt: number | null;
}

/** Makes each of `incidents` equal its stored copy, and deletes any incident without events. */
export async function saveIncidents(
  sql: SqlExecutor,
  incidents: readonly StoredIncident[],
): Promise<void> {
  for (const incident of incidents) {
    await sql.execute(
      `INSERT INTO care_incidents (id, started_at, closed_at) VALUES (?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET closed_at = excluded.closed_at`,
      [incident.id, incident.startedAt, incident.closedAt],
    );
    for (const event of incident.events) await upsertEvent(sql, incident.id, event);
  }
  // Deletion follows all upserts, so that an event that moved between incidents keeps its trip.
  for (const incident of incidents) {
    await sql.execute(
      'DELETE FROM care_events WHERE incident_id = ? AND id NOT IN (SELECT value FROM json_each(?))',
      [incident.id, JSON.stringify(incident.events.map((event) => event.id))],
    );
  }
  // No screen displays an event that has neither an open incident nor a trip.
  await sql.execute(
    `DELETE FROM care_events WHERE trip_id IS NULL
     AND incident_id IN (SELECT id FROM care_incidents WHERE closed_at IS NOT NULL)`,
  );
  await sql.execute(
    'DELETE FROM care_incidents WHERE id NOT IN (SELECT incident_id FROM care_events)',
  );
}
