import * as v from 'valibot';

import { tripFormSchema, type TripFormValues } from './trip-schemas';

function listInvalidFields(overrides: Partial<TripFormValues>) {
  const { issues = [] } = v.safeParse(tripFormSchema, {
    title: 'Ridge walk',
    startDate: '2027-06-10',
    endDate: null,
    expectedReturnTime: null,
    notes: '',
    shouldActivate: false,
    ...overrides,
  });
  return issues.map((issue) => v.getDotPath(issue));
}

test.each([
  ['a title of 60 emoji between spaces', { title: ` ${'🏔️'.repeat(60)} ` }],
  ['an end date on the start date', { endDate: '2027-06-10' }],
])('accepts %s', (_, overrides) => {
  expect(listInvalidFields(overrides)).toEqual([]);
});

test.each([
  ['a blank title', { title: '  ' }, ['title']],
  ['a title of 61 characters', { title: 'a'.repeat(61) }, ['title']],
  ['an end date before the start date', { endDate: '2027-06-09' }, ['endDate']],
  ['both faults at once', { title: '', endDate: '2027-06-09' }, ['title', 'endDate']],
])('rejects %s', (_, overrides, expectedFields) => {
  expect(listInvalidFields(overrides)).toEqual(expectedFields);
});
