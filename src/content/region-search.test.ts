import fc from 'fast-check';

import regionAliases from './region-aliases.json';
import { searchRegions } from './region-search';
import { findRegion, listRegions } from './regions';

test.each([
  ['UK', 'GB'],
  ['U.S.A.', 'US'],
  ['us', 'US'],
  ['Holland', 'NL'],
  ['the netherlands', 'NL'],
  ['scot', 'GB'],
  ['nz', 'NZ'],
  ['newzealand', 'NZ'],
  [' NORWAY ', 'NO'],
  ['ｊａｐａｎ', 'JP'],
  ['reunion', 'RE'],
  ['Perú', 'PE'],
  ['turkey', 'TR'],
  ['cote d’ivoire', 'CI'],
  ['St. Lucia', 'LC'],
  ['trinidad & tobago', 'TT'],
  ['ireland', 'IE'],
  ['中国', 'CN'],
])('ranks first for %j the region %s', (query, expectedCode) => {
  expect(searchRegions(query)[0]?.code).toBe(expectedCode);
});

test('ranks every region first for its own name', () => {
  const misses = listRegions().filter(({ code, name }) => searchRegions(name)[0]?.code !== code);

  expect(misses).toEqual([]);
});

test('lists all regions for a blank query', () => {
  expect(searchRegions('')).toHaveLength(listRegions().length);
});

test('sorts the regions alphabetically, ignoring accents', () => {
  const names = searchRegions('').map((region) => region.name);

  expect(names.slice(0, 3)).toEqual(['Afghanistan', 'Åland Islands', 'Albania']);
});

test('finds nothing for an unknown name', () => {
  expect(searchRegions('Atlantis')).toEqual([]);
});

test('has aliases only for known regions', () => {
  expect(Object.keys(regionAliases).filter((code) => !findRegion(code))).toEqual([]);
});

test('does not throw for an arbitrary query', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (query) => {
      expect(() => searchRegions(query)).not.toThrow();
    }),
    { seed: 1 },
  );
});
