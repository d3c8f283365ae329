import { formatLocationSentence } from './location-sentence';
import {
  insertLocation,
  isContentOutdated,
  isLocationOutdated,
  removeLocation,
} from './message-edit';
import { buildFix, buildInput, LOCATION_SENTENCE, NOW } from './test-support/build-input';

const HOUR_MS = 3_600_000;
const EDIT_WITH_LOCATION = {
  text: `EMERGENCY: I need help. ${LOCATION_SENTENCE} Broken leg.`,
  source: buildInput({ fix: buildFix() }),
};

function buildEdit(text: string) {
  return { text, source: buildInput() };
}

test('inserts the location after the first sentence', () => {
  const edit = buildEdit('EMERGENCY: Dr. Li needs help. Broken leg.');

  expect(insertLocation(edit, buildFix(), NOW)?.text).toBe(
    `EMERGENCY: Dr. Li needs help. ${LOCATION_SENTENCE} Broken leg.`,
  );
});

test('inserts the location at the start of a rewritten message', () => {
  expect(insertLocation(buildEdit('Help us'), buildFix(), NOW)?.text).toBe(
    `${LOCATION_SENTENCE} Help us`,
  );
});

test('replaces an earlier location', () => {
  const edit = insertLocation(EDIT_WITH_LOCATION, buildFix({ latitude: 31.13215 }), NOW);

  expect(edit?.text).toBe(EDIT_WITH_LOCATION.text.replace('30.13215', '31.13215'));
});

test('refuses an insertion that exceeds the length limit', () => {
  expect(insertLocation(buildEdit('a'.repeat(990)), buildFix(), NOW)).toBeNull();
});

test.each([
  {},
  { accuracyMeters: null },
  { accuracyMeters: 2500 },
  ...[0.5, 1, 1.5, 72].map((hours) => ({ measuredAt: NOW - hours * HOUR_MS })),
])('removes the location sentence of the fix %p', (fixOverrides) => {
  const sentence = formatLocationSentence(buildFix(fixOverrides), NOW);

  expect(removeLocation(buildEdit(`Help. ${sentence} Cold.`)).text).toBe('Help. Cold.');
});

test('keeps a location sentence that the user has reworded', () => {
  const text = LOCATION_SENTENCE.replace('17:47', '17:47, under the cliff');

  expect(removeLocation(buildEdit(text)).text).toBe(text);
});

test.each([
  ['jitter', { latitude: 30.13225 }, false],
  ['movement', { latitude: 30.134 }, true],
  ['a much better accuracy', { accuracyMeters: 3 }, true],
])('decides whether %s outdates the location', (_name, fixOverrides, expected) => {
  expect(isLocationOutdated(EDIT_WITH_LOCATION, buildFix(fixOverrides))).toBe(expected);
});

test.each([
  [{ now: NOW + HOUR_MS }, false],
  [{ fix: buildFix() }, false],
  [{ displayName: 'Sam' }, true],
  [{ subject: 'companion' as const }, true],
])('decides whether the change %p outdates the content', (overrides, expected) => {
  expect(isContentOutdated(buildEdit('Help'), buildInput(overrides))).toBe(expected);
});
