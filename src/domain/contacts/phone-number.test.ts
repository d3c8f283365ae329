import fc from 'fast-check';

import { parsePhoneNumber } from './phone-number';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

test.each([
  ['brackets and a dash', '+1 (202) 555-0142', '+12025550142'],
  ['bidi isolates', '\u2068+1 (202) 555-0142\u2069', '+12025550142'],
  ['bidi embedding marks', '\u202A+1 202 555 0142\u202C\u200E', '+12025550142'],
  ['dots', '+1.202.555.0142', '+12025550142'],
  ['en dashes', '+1–202–555–0142', '+12025550142'],
  ['no-break spaces', '+1\u00A0202\u202F555\u00A00142', '+12025550142'],
  ['a trailing newline', '+1 202 555 0142\n', '+12025550142'],
  ['the full stop of a sentence', '202 555 0142.', '2025550142'],
  ['a tel: prefix', 'tel:+1-202-555-0142', '+12025550142'],
  ['an escaped tel: URL', 'TEL://%2B1%20202%205550142', '+12025550142'],
  ['a label', 'Tel. 020 7946 0958', '02079460958'],
  ['full-width characters', '＋８６　４００－１２３－４５６７', '+864001234567'],
  ['Arabic-Indic digits', '+٩٧١ ٤ ١٢٣ ٤٥٦٧', '+97141234567'],
  ['Persian digits', '۱۱۵', '115'],
  ['Devanagari digits', '१०८', '108'],
  ['leading zeros', '000', '000'],
  ['an optional national prefix', '+44 (0)20 7946 0958', '+442079460958'],
  ['an optional national prefix after 00', '0044 (0) 20 7946 0958', '00442079460958'],
  ['a bracketed country code', '(+44) (0)20 7946 0958', '+442079460958'],
  ['a bracketed area code', '(020) 7946 0958', '02079460958'],
  ['a bracketed national prefix alone', '(0)20 7946 0958', '02079460958'],
  ['the zero that Italy dials', '+39 (06) 1234 5678', '+390612345678'],
  ['a repeated grouping after 00', '0044 207 9460 958', '00442079460958'],
  ['20 characters', '+1234567890123456789', '+1234567890123456789'],
])('accepts a number with %s', (_description, input, expectedNumber) => {
  expect(parsePhoneNumber(input)).toEqual({ status: 'valid', phoneNumber: expectedNumber });
});

test.each([
  [' ', 'empty'],
  ['---', 'tooShort'],
  ['+12', 'tooShort'],
  ['+++', 'misplacedPlus'],
  ['12+34', 'misplacedPlus'],
  ['abc', 'letters'],
  ['1-800-FLOWERS', 'letters'],
  ['2O2 555 O142', 'letters'],
  ['*100#', 'serviceCode'],
  ['202 555 0142 #12', 'serviceCode'],
  ['202 555 0142 ext. 12', 'extension'],
  ['202 555 0142 x12', 'extension'],
  ['202 555 0142 (12)', 'extension'],
  ['2025550142,,12', 'extension'],
  ['tel:+12025550142;ext=12', 'extension'],
  ['400 123 4567 转 8', 'extension'],
  ['202 555 0142, 202 555 0143', 'multipleNumbers'],
  ['202 555 0142 or 202 555 0143', 'multipleNumbers'],
  ['555 0142\n555 0143', 'multipleNumbers'],
  ['555 0142 555 0143', 'multipleNumbers'],
  ['555-0142 555-0143', 'multipleNumbers'],
  ['202 555 0142 202 555 0143', 'multipleNumbers'],
  ['+1 202 555 0142 +1 202 555 0143', 'multipleNumbers'],
  ['202 555 0142/43', 'slash'],
  ['+44 (020) 7946 0958', 'ambiguousZero'],
  ['+39 (0)6 1234 5678', 'ambiguousZero'],
  ['44 (0)20 7946 0958', 'ambiguousZero'],
  ['202 555 0142²', 'symbols'],
  ['2025550142?body=1', 'letters'],
  ['123456789012345678901', 'tooLong'],
])('rejects %j as %s', (input, expectedFault) => {
  expect(parsePhoneNumber(input)).toEqual({ status: 'invalid', fault: expectedFault });
});

test('never changes the digits of a number that it accepts', () => {
  // Without "(" directly before a lone "0": that national prefix is the one digit ever removed.
  const unit = fc.constantFrom(...'01234567890123456789 +-.()/,x#\u2068\u00A0–');
  const input = fc.string({ unit, maxLength: 24 }).filter((text) => !/\(\D*0\D*\)/.test(text));

  fc.assert(
    fc.property(input, (text) => {
      const result = parsePhoneNumber(text);
      fc.pre(result.status === 'valid');
      expect(result.phoneNumber.replace('+', '')).toBe(text.replace(/\D/g, ''));
    }),
    PROPERTY_OPTIONS,
  );
});

test('reads the same digits in any supported script and with any separator', () => {
  const digit = fc.record({
    value: fc.integer({ min: 0, max: 9 }),
    zeroCodePoint: fc.constantFrom(0x30, 0xff10, 0x660, 0x6f0, 0x966, 0xe50),
    separator: fc.constantFrom('', '-', '.', '–', '\u200F'),
  });

  fc.assert(
    fc.property(fc.array(digit, { minLength: 3, maxLength: 20 }), (digits) => {
      const input = digits
        .map((entry) => String.fromCodePoint(entry.zeroCodePoint + entry.value) + entry.separator)
        .join('');
      const phoneNumber = digits.map((entry) => entry.value).join('');
      expect(parsePhoneNumber(input)).toEqual({ status: 'valid', phoneNumber });
    }),
    PROPERTY_OPTIONS,
  );
});
