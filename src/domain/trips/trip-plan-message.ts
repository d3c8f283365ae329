import type { TripInput } from './trip';
import { formatExpectedReturn, formatFullDate } from './trip-text';

/** Above the longest generated message, whose notes have up to 2,000 characters. */
export const MAX_TRIP_PLAN_CHARACTERS = 4000;

const NOTES_PREFIX = '\n\nNotes: ';

const OVERDUE_ACTION =
  'try to call me. If you cannot reach me, call the emergency services where I am travelling, say that I am overdue, and give them this plan.';

function describeReturn(trip: TripInput): string[] {
  // The reader may be in another time zone and use another clock format.
  const expectedReturn = formatExpectedReturn(trip, true);
  if (expectedReturn) return [`Expected back: ${expectedReturn} (local time on the trip)`];
  return trip.endDate === null ? [] : [`Expected back: ${formatFullDate(trip.endDate)}`];
}

/** The plan without the trip's notes. It holds nothing from the trip's log. */
export function buildTripPlanMessage(trip: TripInput): string {
  const deadline = trip.endDate === null ? 'when we agreed' : 'by then';
  return [
    `My trip plan: ${trip.title}`,
    `Leaving: ${formatFullDate(trip.startDate)}`,
    ...describeReturn(trip),
    '',
    `If you have not heard from me ${deadline}, ${OVERDUE_ACTION}`,
  ].join('\n');
}

export function hasNotesParagraph(message: string): boolean {
  return message.includes(NOTES_PREFIX);
}

export function appendNotesParagraph(message: string, notes: string): string {
  return message + NOTES_PREFIX + notes;
}

/** Edited notes have no known end, so they are removed up to the end of `message`. */
export function removeNotesParagraph(message: string, notes: string): string {
  const paragraph = NOTES_PREFIX + notes;
  if (message.includes(paragraph)) return message.replace(paragraph, '');
  return message.split(NOTES_PREFIX)[0] ?? '';
}
