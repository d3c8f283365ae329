import type { CareLogState } from '../../../common/care/care-log';
import type { TimerRecords } from '../../../common/care/running-timers';
import { findFirstAidGuide } from '../../../content/library';
import { CARE_EVENT_LABELS, type CareEvent } from '../../../domain/care-event';
import { formatEventTime } from '../../../domain/care/event-time';
import type { Incident } from '../../../domain/care/incident';
import { formatAccuracy, formatCoordinates } from '../../../domain/coordinates';
import { formatMessageTime } from '../../../domain/help-message/message-time';
import type { PositionFix } from '../../../domain/position';
import { formatAge, formatStopwatch } from '../../../domain/time-format';

type StopTimes = TimerRecords['stopTimes'];

/** The guide that recorded `event` and, for an onset that was timed, how long it was timed. */
export function describeEventContext(event: CareEvent, stopTimes: StopTimes): string {
  const guide = event.guideId === null ? undefined : findFirstAidGuide(event.guideId);
  const stoppedAt = event.kind === 'symptomsBegan' ? stopTimes[event.id] : undefined;
  const duration =
    stoppedAt && `timer stopped after ${formatStopwatch(stoppedAt - event.occurredAt)}`;
  return [guide?.title, duration].filter(Boolean).join(', ');
}

interface Handover {
  log: CareLogState;
  stopTimes: StopTimes;
  fix: PositionFix | null;
  now: number;
}

function formatIncident(incident: Incident | null, { stopTimes, now }: Handover): string[] {
  return (incident?.events ?? []).map((event) => {
    const time = formatEventTime(event.occurredAt, now, true);
    const age = formatAge(now - event.occurredAt);
    const summary = `${time} (${age}): ${CARE_EVENT_LABELS[event.kind]}`;
    return [summary, describeEventContext(event, stopTimes)].filter(Boolean).join(' - ');
  });
}

function formatPosition(fix: PositionFix, now: number): string {
  const accuracy =
    fix.accuracyMeters === null ? '' : `within ${formatAccuracy(fix.accuracyMeters)}, `;
  const age = formatAge(now - fix.measuredAt);
  return `Position: ${formatCoordinates(fix)} (WGS84, ${accuracy}measured ${age})`;
}

/** Times use the 24-hour clock and state their UTC offset: the reader may be elsewhere. */
export function formatHandoverText(handover: Handover): string {
  const { log, fix, now } = handover;
  const paragraphs = [
    [
      `First aid log at ${formatMessageTime(now)}`,
      ...formatIncident(log.currentIncident, handover),
    ],
    ...log.earlierIncidents.map((incident) => [
      'Recorded before a long gap, and not confirmed as the same emergency:',
      ...formatIncident(incident, handover),
    ]),
    ...(fix ? [[formatPosition(fix, now)]] : []),
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
