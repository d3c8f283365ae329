import { findRegion, getTimeZoneRegionCode } from './regions';

test.each([
  ['Asia/Calcutta', 'IN'],
  ['Europe/Kiev', 'UA'],
  ['Asia/Katmandu', 'NP'],
  ['Asia/Saigon', 'VN'],
  ['Asia/Chongqing', 'CN'],
])('resolves the former time zone name %s to %s', (timeZone, expectedCode) => {
  expect(getTimeZoneRegionCode(timeZone)).toBe(expectedCode);
});

test.each([
  ['Europe/Berlin', 'DE'],
  ['Europe/Oslo', 'NO'],
  ['Africa/Abidjan', 'CI'],
  ['Atlantic/Reykjavik', 'IS'],
  ['Asia/Bangkok', 'TH'],
  ['Asia/Vientiane', 'LA'],
])('resolves %s, which shares its clocks with other countries, to %s', (timeZone, expectedCode) => {
  expect(getTimeZoneRegionCode(timeZone)).toBe(expectedCode);
});

test.each(['UTC', 'Etc/GMT+5', 'GMT+08:00', '', null])('finds no region for %j', (timeZone) => {
  expect(getTimeZoneRegionCode(timeZone)).toBeNull();
});

test.each(['ZZ', 'constructor', '', null])('rejects the region code %j', (code) => {
  expect(findRegion(code)).toBeNull();
});
