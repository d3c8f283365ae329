import fc from 'fast-check';

import { MAX_DISPLAY_NAME_CHARACTERS, MAX_MEDICAL_NOTES_CHARACTERS } from '../profile';
import { countCharacters } from '../text-length';
import { buildHelpMessage, SITUATIONS, type HelpMessageInput } from './help-message';
import { formatMessageTime, formatUtcOffset } from './message-time';
import { buildFix, buildInput, LOCATION_SENTENCE, NOW } from './test-support/build-input';

const TIME = formatMessageTime(NOW);
const LAST_SENTENCE = 'Please contact local emergency services.';
const MINUTE_MS = 60_000;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

function buildMessage(overrides: Partial<HelpMessageInput> = {}) {
  return buildHelpMessage(buildInput(overrides));
}

describe('template', () => {
  test('renders exactly the template without location, options or low battery', () => {
    expect(
      buildMessage({ displayName: 'Sam', tripTitle: 'Ridge walk', medicalNotes: 'Asthma' }),
    ).toBe(
      `EMERGENCY: Sam needs help. Trip: Ridge walk. Time: ${TIME}. Notes: Asthma. ${LAST_SENTENCE}`,
    );
  });

  test.each([null, '  '])('says "I need help" and drops the notes for the value %p', (value) => {
    expect(buildMessage({ displayName: value, medicalNotes: value })).toBe(
      `EMERGENCY: I need help. Trip: none. Time: ${TIME}. ${LAST_SENTENCE}`,
    );
  });

  test('renders the stored template', () => {
    expect(buildMessage({ template: 'SOS: {name} needs rescue.' })).toBe('SOS: I need rescue.');
  });

  test('adds no period after notes that end with one', () => {
    expect(buildMessage({ medicalNotes: 'Asthma.' })).toContain('Notes: Asthma. Please');
  });

  test('writes the local date with the month as a word, 24-hour time and the UTC offset', () => {
    expect(TIME).toMatch(/^11 Jan 2027 17:48 \(UTC[+-]\d+(:\d\d)?\)$/);
  });

  test.each([
    [480, 'UTC+8'],
    [-210, 'UTC-3:30'],
    [0, 'UTC+0'],
  ])('formats an offset of %d minutes as %s', (offsetMinutes, expected) => {
    expect(formatUtcOffset(offsetMinutes)).toBe(expected);
  });
});

describe('options', () => {
  test.each([
    [null, 'EMERGENCY: Someone with me needs help.'],
    ['Sam', 'EMERGENCY: Someone with Sam needs help.'],
  ])('says that a companion of %p needs help', (displayName, expected) => {
    expect(buildMessage({ subject: 'companion', displayName })).toContain(expected);
  });

  test("omits the owner's medical notes for a companion", () => {
    expect(buildMessage({ subject: 'companion', medicalNotes: 'Asthma' })).not.toContain('Asthma');
  });

  test('lists the selected situations', () => {
    expect(buildMessage({ situations: ['Injured', 'Lost'] })).toContain(
      'Situation: Injured, Lost.',
    );
  });

  test.each([20, 0])('adds a battery level of %d%%', (batteryPercent) => {
    expect(buildMessage({ batteryPercent })).toContain(`Phone battery: ${batteryPercent}%.`);
  });

  test.each([21, null])('omits a battery level of %p', (batteryPercent) => {
    expect(buildMessage({ batteryPercent })).not.toContain('battery');
  });
});

describe('location', () => {
  test('follows the first sentence, also when the name has a period', () => {
    expect(buildMessage({ displayName: 'Dr. Li', fix: buildFix() })).toContain(
      `EMERGENCY: Dr. Li needs help. ${LOCATION_SENTENCE} Trip:`,
    );
  });

  test.each([
    [{ measuredAt: NOW - 25 * MINUTE_MS }, 'at 17:23, 25 min ago)'],
    [{ measuredAt: NOW - 3 * 24 * 60 * MINUTE_MS }, '3 days ago)'],
    [{ accuracyMeters: 2000 }, 'within 2 km'],
    [{ accuracyMeters: null }, 'accuracy unknown'],
  ])('describes the fix %p as "%s"', (fixOverrides, expected) => {
    expect(buildMessage({ fix: buildFix(fixOverrides) })).toContain(expected);
  });

  test('is within the first 160 characters with the longest name', () => {
    const message = buildMessage({
      displayName: 'W'.repeat(MAX_DISPLAY_NAME_CHARACTERS),
      subject: 'companion',
      fix: buildFix({ latitude: -79.12345, longitude: -179.12345, accuracyMeters: 2500 }),
    });

    expect(message.slice(0, 160)).toContain('79.12345 S, 179.12345 W (WGS84, within 2.5 km');
  });
});

describe('length and characters', () => {
  test("uses only basic GSM-7 characters in the app's own text", () => {
    const message = buildMessage({
      medicalNotes: 'a'.repeat(MAX_MEDICAL_NOTES_CHARACTERS),
      situations: SITUATIONS,
      batteryPercent: 5,
      fix: buildFix({ measuredAt: NOW - 90 * MINUTE_MS }),
    });

    expect(message).toMatch(/^[A-Za-z0-9 .,:()%+-]+$/);
  });

  test('shortens the notes between emoji, never inside one', () => {
    const message = buildMessage({ medicalNotes: '👩‍👩‍👧'.repeat(MAX_MEDICAL_NOTES_CHARACTERS) });

    expect(message).toMatch(/Notes: (?:👩‍👩‍👧)+\.\.\. Please/u);
  });

  test.each(['{medicalNotes}', '$&', '{name} needs'])(
    'keeps the name %s literal',
    (displayName) => {
      expect(buildMessage({ displayName, medicalNotes: 'Asthma' })).toContain(
        `EMERGENCY: ${displayName} needs help.`,
      );
    },
  );

  test('stays within 1,000 characters with its location and last sentence, for any text', () => {
    const shortText = fc.string({ unit: 'grapheme', maxLength: 60, size: 'max' });
    const longText = fc.string({ unit: 'grapheme', minLength: 600, maxLength: 1000, size: 'max' });
    fc.assert(
      fc.property(shortText, shortText, longText, (displayName, tripTitle, medicalNotes) => {
        const message = buildMessage({ displayName, tripTitle, medicalNotes, fix: buildFix() });

        expect(countCharacters(message)).toBeLessThanOrEqual(1000);
        expect(message).toContain(LOCATION_SENTENCE);
        expect(message.endsWith(LAST_SENTENCE)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('contains any name, title and short notes literally', () => {
    const specialText = fc.constantFrom('$&', "$'", '{local time}', '. ', '\n', '张', 'ع', '"');
    const unit = fc.oneof(specialText, fc.string({ unit: 'grapheme', maxLength: 1 }));
    const userText = fc.string({ unit, maxLength: 5 });
    fc.assert(
      fc.property(userText, userText, userText, (displayName, tripTitle, medicalNotes) => {
        const message = buildMessage({ displayName, tripTitle, medicalNotes });

        for (const text of [displayName, tripTitle, medicalNotes]) {
          expect(message).toContain(text.trim());
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});
