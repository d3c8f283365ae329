import { buildTrip } from '../../database/test-support/trip-builders';
import { listAvailableActions, listSuggestedActions } from './trip-actions';

const DATES = { startDate: '2027-06-01', endDate: '2027-06-05' };

test('offers no plan for an ended trip', () => {
  expect(listAvailableActions(buildTrip({ status: 'ended' }))).not.toContain('sharePlan');
});

test.each([
  ['planned', '2027-05-20', ['activate', 'sharePlan']],
  ['active', '2027-06-01', ['sharePlan']],
  ['active', '2027-06-03', []],
  ['active', '2027-06-05', ['end']],
  ['active', '2027-06-09', ['end']],
  ['ended', '2027-06-09', []],
] as const)(
  'for a trip of 1 to 5 June that is %s on %s, suggests %j',
  (status, today, expectedActions) => {
    expect(listSuggestedActions(buildTrip({ ...DATES, status }), today)).toEqual(expectedActions);
  },
);
