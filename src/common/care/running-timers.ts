import * as v from 'valibot';

import { findFirstAidGuide } from '../../content/library';
import type { FirstAidStep, StepTimer } from '../../content/schemas';
import type { CareEvent } from '../../domain/care-event';
import { INCIDENT_GAP_MS, type Incident } from '../../domain/care/incident';
import type { CareLogState } from './care-log';

/** The timer data that the care log does not hold. */
export const timerRecordsSchema = v.object({
  /** By timer id: the timers that the user started without a care event. */
  manualStarts: v.record(v.string(), v.object({ guideId: v.string(), startedAt: v.number() })),
  /** By event id: when the user stopped the timer that the event started. */
  stopTimes: v.record(v.string(), v.number()),
});

export type TimerRecords = v.InferOutput<typeof timerRecordsSchema>;

export interface RunningTimer {
  /** Differs for each start of a timer. */
  key: string;
  definition: StepTimer;
  guideId: string;
  stepOrder: number;
  /** `null` for a manual timer. */
  eventId: string | null;
  startedAt: number;
  dueAt: number | null;
  isDue: boolean;
  /** From this time, a timer with an alert is removed, and any timer lets the screen sleep. */
  expiresAt: number;
  /** The timer belongs to an incident that the user has neither merged nor closed. */
  isFromEarlierIncident: boolean;
}

interface TimerSource {
  guideId: string;
  stepOrder: number;
  definition: StepTimer;
}

interface TimerStart extends TimerSource {
  eventId: string | null;
  startedAt: number;
}

function findTimerSource(
  guideId: string | null,
  predicate: (step: FirstAidStep) => boolean,
): TimerSource | null {
  const guide = guideId === null ? undefined : findFirstAidGuide(guideId);
  const step = guide?.steps.find(predicate);
  if (!guide || !step?.timer) return null;
  return { guideId: guide.id, stepOrder: step.order, definition: step.timer };
}

/** An event starts the timer of the step that recorded it, never a timer of another guide. */
function findEventTimer(event: CareEvent): TimerSource | null {
  return findTimerSource(event.guideId, (step) => step.careEvent === event.kind && !!step.timer);
}

/** A timer with an alert runs from its latest event; one without (a tourniquet) from its first. */
function listEventStarts(incident: Incident | null): TimerStart[] {
  const startsByTimerId = new Map<string, TimerStart>();
  for (const event of incident?.events ?? []) {
    const source = findEventTimer(event);
    if (!source) continue;
    const { id, alert } = source.definition;
    if (alert || !startsByTimerId.has(id)) {
      startsByTimerId.set(id, { ...source, eventId: event.id, startedAt: event.occurredAt });
    }
  }
  return [...startsByTimerId.values()];
}

function listManualStarts({ manualStarts }: TimerRecords): TimerStart[] {
  return Object.entries(manualStarts).flatMap(([timerId, { guideId, startedAt }]) => {
    const source = findTimerSource(guideId, (step) => step.timer?.id === timerId);
    return source ? { ...source, eventId: null, startedAt } : [];
  });
}

function toRunningTimer(start: TimerStart, now: number, isEarlier: boolean): RunningTimer {
  const { id, alert } = start.definition;
  const dueAt = alert && start.startedAt + alert.afterMinutes * 60_000;
  return {
    ...start,
    key: `${id}:${start.startedAt}`,
    dueAt,
    isDue: dueAt !== null && dueAt <= now,
    expiresAt: start.startedAt + INCIDENT_GAP_MS,
    isFromEarlierIncident: isEarlier,
  };
}

export function listRunningTimers(
  log: CareLogState,
  records: TimerRecords,
  now: number,
): RunningTimer[] {
  const currentTimers = [...listEventStarts(log.currentIncident), ...listManualStarts(records)]
    .filter((start) => start.eventId === null || !(start.eventId in records.stopTimes))
    .map((start) => toRunningTimer(start, now, false))
    // An alert that is hours late is wrong advice. A timer without an alert never stops counting.
    .filter((timer) => timer.dueAt === null || now < timer.expiresAt);
  const earlierTimers = log.earlierIncidents
    .flatMap(listEventStarts)
    .filter((start) => start.definition.alert === null)
    .map((start) => toRunningTimer(start, now, true));
  return [...earlierTimers, ...currentTimers];
}
