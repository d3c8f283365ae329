import { buildTrip } from '../../database/test-support/trip-builders';
import {
  appendNotesParagraph,
  buildTripPlanMessage,
  removeNotesParagraph,
} from './trip-plan-message';

const TRIP = buildTrip({
  startDate: '2027-01-10',
  endDate: '2027-01-15',
  notes: 'Key under the mat',
});

test('states the title, the dates and the return time', () => {
  const message = buildTripPlanMessage({ ...TRIP, expectedReturnTime: '18:30' });

  expect(message.split('\n').slice(0, 3)).toEqual([
    'My trip plan: Ridge walk',
    'Leaving: Sun 10 Jan 2027',
    'Expected back: 18:30 on Fri 15 Jan 2027 (local time on the trip)',
  ]);
});

test('says what to do when the user is overdue', () => {
  expect(buildTripPlanMessage(TRIP)).toMatch(/not heard from me by then.*emergency services/);
});

test('refers to no deadline when the trip has no end date', () => {
  expect(buildTripPlanMessage({ ...TRIP, endDate: null })).not.toMatch(/Expected back|by then/);
});

test('omits the notes', () => {
  expect(buildTripPlanMessage(TRIP)).not.toContain(TRIP.notes);
});

test('keeps text that follows the notes when they are removed', () => {
  const message = `${appendNotesParagraph('Plan', TRIP.notes)}\nThanks`;

  expect(removeNotesParagraph(message, TRIP.notes)).toBe('Plan\nThanks');
});

test('removes notes that the user has edited', () => {
  const message = appendNotesParagraph('Plan', TRIP.notes).replace('mat', 'stone');

  expect(removeNotesParagraph(message, TRIP.notes)).toBe('Plan');
});
