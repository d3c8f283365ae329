import { getRegionNumbers } from './emergency-numbers';
import encodedNumbers from './emergency-numbers-by-region.json';
import { findRegion } from './regions';

const REGION_CODES = Object.keys(encodedNumbers);

function listNumbers(regionCode: string) {
  return getRegionNumbers(regionCode).officialNumbers.map((entry) => entry.number);
}

test('covers 237 regions', () => {
  expect(REGION_CODES).toHaveLength(237);
});

test('resolves every region code', () => {
  expect(REGION_CODES.filter((code) => findRegion(code) === null)).toEqual([]);
});

test('decodes every entry of every region', () => {
  const logError = jest.spyOn(console, 'error');

  const emptyRegionCodes = REGION_CODES.filter((code) => listNumbers(code).length === 0);

  expect(emptyRegionCodes).toEqual([]);
  expect(logError).not.toHaveBeenCalled();
});

test.each([
  ['general, ambulance, police, fire, then rescue', 'FR', ['112', '15', '17', '18', '196']],
  ['a confirmed number before an unconfirmed one', 'GI', ['999', '112']],
  ['the national preference first', 'GB', ['999', '112']],
  ['a number with its leading zeros', 'AU', ['000', '112']],
  ['police, fire, ambulance, then traffic', 'CN', ['110', '119', '120', '122', '12395']],
])('lists %s in %s', (_description, regionCode, expectedNumbers) => {
  expect(listNumbers(regionCode)).toEqual(expectedNumbers);
});

test('merges the services that share a number', () => {
  expect(getRegionNumbers('PL').officialNumbers.at(-1)).toMatchObject({
    number: '985',
    label: 'Mountain rescue, sea rescue',
  });
});

test('keeps the restriction on a number', () => {
  expect(getRegionNumbers('CH').officialNumbers.at(-1)?.note).toBe('Air-Glaciers, Valais only');
});

test.each([
  ['the general number', 'FR', '112'],
  ['the ambulance number without a general one', 'NO', '113'],
  ['the ambulance number although police is listed first', 'CN', '120'],
  ['a confirmed ambulance number over an unconfirmed general one', 'CH', '144'],
  ['an ambulance number over a mobile-only general one', 'EG', '123'],
  ['an unconfirmed number without an alternative', 'TR', '112'],
  ['the national preference', 'GB', '999'],
  ['nothing where only police is listed', 'NA', null],
  ['nothing for a region without data', 'LA', null],
])('selects for a casualty %s in %s', (_description, regionCode, expectedNumber) => {
  expect(getRegionNumbers(regionCode).medicalNumber).toBe(expectedNumber);
});
