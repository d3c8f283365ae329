import type { CareEvent, CareEventKind } from '../care-event';

/** After this long without an entry, only the user can tell whether the incident continues. */
export const INCIDENT_GAP_MS = 2 * 60 * 60_000;

/** A repeat of the same entry within this interval is a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 30_000;

export interface Incident {
  id: string;
  startedAt: number;
  /** Sorted by `occurredAt`. */
  events: readonly CareEvent[];
}

export function addEvents(incident: Incident, events: readonly CareEvent[]): Incident {
  const sortedEvents = [...incident.events, ...events].sort(
    (left, right) => left.occurredAt - right.occurredAt,
  );
  return { ...incident, events: sortedEvents };
}

export function removeEvent(incident: Incident, eventId: string): Incident {
  return { ...incident, events: incident.events.filter((event) => event.id !== eventId) };
}

/** The time from which `incident` no longer receives new events. */
export function getGapTime(incident: Incident): number {
  const lastEventAt = incident.events.at(-1)?.occurredAt ?? 0;
  return Math.max(incident.startedAt, lastEventAt) + INCIDENT_GAP_MS;
}

/**
 * The events that a step of `guideId` displays. A treatment belongs to the person, whichever guide
 * recorded it; a bite or an onset of symptoms belongs to one condition.
 */
export function listStepEvents(
  incident: Incident | null,
  kind: CareEventKind,
  guideId: string | null,
): CareEvent[] {
  const isGuideSpecific = kind === 'bite' || kind === 'symptomsBegan';
  return (incident?.events ?? []).filter(
    (event) => event.kind === kind && (!isGuideSpecific || event.guideId === guideId),
  );
}

export function isDuplicateEvent(incident: Incident, event: CareEvent): boolean {
  const previousEvent = listStepEvents(incident, event.kind, event.guideId).at(-1);
  if (!previousEvent) return false;
  if (event.kind === 'cprStarted') return true;
  return Math.abs(event.occurredAt - previousEvent.occurredAt) < DOUBLE_TAP_INTERVAL_MS;
}
