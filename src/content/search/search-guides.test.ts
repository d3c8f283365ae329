import fc from 'fast-check';

import { CAMPING_GUIDES, FIRST_AID_GUIDES } from '../library';
import type { Guide } from '../schemas';
import { createGuideIndex, extendGuideIndex } from './guide-index';
import { searchGuides, type Corpus } from './search-guides';

const index = createGuideIndex();
extendGuideIndex(index, Infinity);

function listIds(query: string, corpus: Corpus = 'firstaid') {
  return searchGuides(index, query, corpus).matches.map((match) => match.guide.id);
}

function listLiteralIds(guides: readonly Guide[], query: string) {
  return guides
    .filter((guide) =>
      [guide.title, guide.summary, ...guide.steps.map((step) => step.text)].some((text) =>
        text.toLowerCase().includes(query.toLowerCase()),
      ),
    )
    .map((guide) => guide.id);
}

test.each([
  ['a misspelling', 'hypotermia', 'fa-hypothermia'],
  ['a phonetic spelling', 'tornaket', 'fa-bleeding'],
  ['a sign', 'not breathing', 'fa-cpr-adult'],
  ['a contraction with a curly apostrophe', 'he isn’t breathing', 'fa-cpr-adult'],
  ['an inability, which is not an absence', 'cant breathe', 'fa-choking'],
  ['an age group', 'my baby is not breathing', 'fa-cpr-infant'],
  ['an abbreviation', 'cpr', 'fa-cpr-adult'],
  ['a whole sentence', 'my friend twisted her ankle on the trail', 'fa-sprain'],
  ['US spelling', 'diarrhea', 'fa-diarrhoea'],
  ['a word form', 'fainted', 'fa-fainting'],
  ['a split compound', 'nose bleed', 'fa-nosebleed'],
  ['a joined compound', 'heartattack', 'fa-heart-attack'],
  ['an unfinished word', 'anaphyl', 'fa-anaphylaxis'],
  ['stop words alone', 'What do I do?', 'fa-check-person'],
  ['a short word', 'burn', 'fa-burns'],
])('ranks the expected guide first for %s: "%s"', (_description, query, expectedId) => {
  expect(listIds(query)[0]).toBe(expectedId);
});

test('ranks each guide first for its own title', () => {
  const firstIds = [
    ...FIRST_AID_GUIDES.map((guide) => listIds(guide.title)[0]),
    ...CAMPING_GUIDES.map((guide) => listIds(guide.title, 'camping')[0]),
  ];

  expect(firstIds).toEqual([...FIRST_AID_GUIDES, ...CAMPING_GUIDES].map((guide) => guide.id));
});

test.each(['burn ', 'BURN', 'ｂｕｒｎ', 'bürn', 'bu\u0301rn', '\u2068burn\u2069'])(
  'gives "%s" the results of "burn"',
  (query) => {
    expect(listIds(query)).toEqual(listIds('burn'));
  },
);

test.each(['(', '*', '\\', '%', '.*'])('treats "%s" as text', (query) => {
  expect(listIds(query, 'camping').sort()).toEqual(listLiteralIds(CAMPING_GUIDES, query).sort());
});

test.each(['asdfghjkl', 'zzzz', 'xyzzy', 'qwertyuiop', 'blorptastic', '黄山'])(
  'finds nothing for "%s"',
  (query) => {
    expect(searchGuides(index, query, 'firstaid')).toEqual({ matches: [], otherCorpusMatch: null });
  },
);

test('lists for "fire" only guides that mention fire', () => {
  const { matches } = searchGuides(index, 'fire', 'camping');

  expect(matches.length).toBeGreaterThan(0);
  expect(matches.filter(({ guide }) => !/fire/i.test(JSON.stringify(guide)))).toEqual([]);
});

test('lists every guide whose title, summary or step contains the query', () => {
  const stepTexts = FIRST_AID_GUIDES.flatMap((guide) => guide.steps.map((step) => step.text));
  const excerpts = fc
    .tuple(fc.constantFrom(...stepTexts), fc.nat(20), fc.integer({ min: 2, max: 30 }))
    .map(([text, start, length]) => text.slice(start, start + length).trim())
    .filter((excerpt) => excerpt !== '');

  fc.assert(
    fc.property(excerpts, (query) => {
      expect(listIds(query)).toEqual(
        expect.arrayContaining(listLiteralIds(FIRST_AID_GUIDES, query)),
      );
    }),
    { seed: 1 },
  );
});

test('lists no guide twice for an arbitrary query', () => {
  const queries = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200 }),
    fc.string({ maxLength: 200 }),
    fc.constantFrom('constructor', '__proto__', 'toString valueOf'),
  );

  fc.assert(
    fc.property(queries, (query) => {
      const ids = listIds(query);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('offers the first aid guide for "snake bite" typed in the camping guides', () => {
  expect(searchGuides(index, 'snake bite', 'camping').otherCorpusMatch?.guide.id).toBe(
    'fa-snakebite',
  );
});

test('offers no other corpus when the best match is in the searched one', () => {
  expect(searchGuides(index, 'campfire', 'camping').otherCorpusMatch).toBeNull();
});

test('gives the matching keyword as the reason', () => {
  const [match] = searchGuides(index, 'no pulse', 'firstaid').matches;

  expect(match?.reason).toBe('Matches “no pulse”');
});

test('gives only the matching words of a step as the reason', () => {
  const { matches } = searchGuides(index, 'fire', 'camping');

  expect(matches.map((match) => match.reason)).toContain('A step mentions “fire”');
});

test('stops indexing when the time slice has passed', () => {
  expect(extendGuideIndex(createGuideIndex(), -1)).toBe(false);
});
