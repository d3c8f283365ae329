import { buildHelpMessage, type HelpMessageInput, type HelpOptions } from './help-message';
import { formatLocationSentence } from './location-sentence';
import {
  applyOptions,
  containsMedicalNotes,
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

describe('applyOptions', () => {
  const SOURCE = buildInput({ displayName: '$& Li', medicalNotes: 'Asthma', fix: buildFix() });
  const NO_OPTIONS: HelpOptions = { subject: 'self', situations: [] };
  const ALL_OPTIONS: HelpOptions = { subject: 'companion', situations: ['Injured', 'Lost'] };

  function buildExtendedEdit(source: HelpMessageInput) {
    return { text: `${buildHelpMessage(source)} Broken leg.`, source };
  }

  test.each([
    [NO_OPTIONS, ALL_OPTIONS],
    [ALL_OPTIONS, NO_OPTIONS],
    [ALL_OPTIONS, { ...ALL_OPTIONS, situations: ['Lost'] as const }],
  ])("changes %j to %j and keeps the user's words", (oldOptions, newOptions) => {
    const edit = applyOptions(buildExtendedEdit({ ...SOURCE, ...oldOptions }), newOptions);

    expect(edit).toEqual(buildExtendedEdit({ ...SOURCE, ...newOptions }));
  });

  test('refuses to change a sentence that the user has reworded', () => {
    const text = buildHelpMessage(SOURCE).replace('Asthma', 'Asthma, inhaler lost');

    expect(applyOptions({ text, source: SOURCE }, ALL_OPTIONS)).toBeNull();
  });

  test('refuses to add a sentence to a rewritten message', () => {
    expect(applyOptions(buildEdit('Help'), { subject: 'self', situations: ['Lost'] })).toBeNull();
  });

  test('refuses a change that exceeds the length limit', () => {
    const edit = buildEdit('EMERGENCY: I need help.'.padEnd(1000, 'a'));

    expect(applyOptions(edit, ALL_OPTIONS)).toBeNull();
  });
});

test('recognizes medical notes that the message has shortened', () => {
  const medicalNotes = 'Asthma. '.repeat(125);

  expect(containsMedicalNotes(buildHelpMessage(buildInput({ medicalNotes })), medicalNotes)).toBe(
    true,
  );
});
