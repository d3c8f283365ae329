import fc from 'fast-check';

import {
  encodeMorse,
  formatMorseSegments,
  hasPlayableCharacter,
  wrapMorseSegments,
} from './morse-code';
import { buildMorseTimeline } from './morse-timeline';

const PROPERTY_OPTIONS = { seed: 1677, numRuns: 200 };

function formatMorse(text: string) {
  return formatMorseSegments(encodeMorse(text)).join('');
}

function listDurationsMs(text: string, isRepeating = false) {
  const { steps } = buildMorseTimeline({ text, unitDurationMs: 200, isRepeating });
  return steps.map((step) => step.durationMs);
}

describe('encoding', () => {
  test.each([
    ['SOS 1', '... --- ... / .----'],
    ['I’M OK,', '.. .----. -- / --- -.- --..--'],
    ['É', '..-..'],
    ['e\u0301', '..-..'],
    ['?', '..--..'],
    ['ß', '... ...'],
    ['…', '.-.-.- .-.-.- .-.-.-'],
  ])('encodes %s as %s', (text, expectedCode) => {
    expect(formatMorse(text)).toBe(expectedCode);
  });

  test.each([
    ['èñüçåøłæ', 'ENUCAOLAE'],
    ['e\u0300n\u0303', 'EN'],
    ['ｓｏｓ　１？', 'SOS 1?'],
    ['  sos \n\t 1 ', 'SOS 1'],
    ['\u2068SOS\u2069 \u200B 1', 'SOS 1'],
    ['“A–B”', '"A-B"'],
  ])('encodes %j like %s', (text, cleanText) => {
    expect(formatMorse(text)).toBe(formatMorse(cleanText));
  });

  test.each(['救', '👨‍👩‍👧', '🇬🇧', '≠', '½', '#'])('marks unsupported %s with one "?"', (text) => {
    expect(formatMorse(`E${text}E`)).toBe('. ? .');
  });

  test.each(['', '  ', '救命'])('finds nothing playable in %j', (text) => {
    expect(hasPlayableCharacter(encodeMorse(text))).toBe(false);
  });

  test('breaks lines only between codes', () => {
    const segments = formatMorseSegments(encodeMorse('SOS 10'));

    expect(wrapMorseSegments(segments, 12).join('')).toBe('... --- ...\n/ .----\n-----');
  });

  test('never throws on arbitrary text', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(formatMorse(text)).toMatch(/^[-.?/ ]*$/);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('timing', () => {
  test.each([
    ['EE', 600],
    ['I', 200],
    ['E E', 1_400],
    ['E救E', 600],
    ['E 救 E', 1_400],
  ])('%s has a gap of %d ms', (text, expectedGapMs) => {
    expect(listDurationsMs(text)).toEqual([200, expectedGapMs, 200]);
  });

  test('separates the repeats of a message with a word gap', () => {
    expect(listDurationsMs('T', true)).toEqual([600, 1_400]);
  });

  test('the durations alone decode to the displayed code', () => {
    const marksByUnits: Record<number, string> = { 1: '.', 3: '-' };
    const gapsByUnits: Record<number, string> = { 1: '', 3: ' ', 7: ' / ' };
    const message = fc.stringMatching(/^[A-Z0-9][A-Z0-9.,?'/@ ]{0,60}$/);
    const property = fc.property(
      message,
      fc.integer({ min: 100, max: 400 }),
      (text, unitDurationMs) => {
        const { steps } = buildMorseTimeline({ text, unitDurationMs, isRepeating: false });
        const symbols = steps.map(({ isOn, durationMs }) =>
          String((isOn ? marksByUnits : gapsByUnits)[durationMs / unitDurationMs]),
        );
        expect(symbols.join('')).toBe(formatMorse(text));
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
