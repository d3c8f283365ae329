import { getDaylight } from './daylight';

const GREENWICH = { latitude: 51.48, longitude: 0 };
const LONGYEARBYEN = { latitude: 78.22334, longitude: 15.64689 };

test.each([
  ['12:00', ['sunset', 'dusk', 'dawn', 'sunrise']],
  ['18:30', ['dusk', 'dawn', 'sunrise', 'sunset']],
  ['23:59', ['dawn', 'sunrise', 'sunset', 'dusk']],
])('orders the coming events at %s on the equinox', (time, expectedNames) => {
  const { events } = getDaylight(GREENWICH, Date.parse(`2027-03-20T${time}Z`));

  expect(events.map(({ name }) => name)).toEqual(expectedNames);
});

test.each([
  ['2027-06-21', 'polarDay'],
  ['2027-12-21', 'polarNight'],
  ['2027-03-20', null],
])('reports the polar state of Svalbard on %s as %s', (date, expectedState) => {
  expect(getDaylight(LONGYEARBYEN, Date.parse(date)).polarState).toBe(expectedState);
});

test('lists the twilight of a polar night that has one', () => {
  const { events } = getDaylight(LONGYEARBYEN, Date.parse('2027-02-08'));

  expect(events.map(({ name }) => name)).toEqual(['dawn', 'dusk']);
});
