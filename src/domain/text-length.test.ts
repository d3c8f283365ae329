import { countCharacters, exceedsCharacterLimit } from './text-length';

test.each([
  ['surrounding whitespace', '  ab \n', 2],
  ['Chinese', '黄山', 2],
  ['a decomposed accent', 'e\u0301', 1],
  ['an emoji with a skin tone', '👍🏽', 1],
  ['a joined emoji', '👨‍👩‍👧‍👦', 1],
  ['two flags', '🇳🇴🇸🇪', 2],
])('counts the characters of %s', (_description, text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test('accepts emoji up to the limit although they have more UTF-16 units', () => {
  expect(exceedsCharacterLimit('⛺🔥'.repeat(30), 60)).toBe(false);
});

test('rejects one character over the limit', () => {
  expect(exceedsCharacterLimit('a'.repeat(61), 60)).toBe(true);
});

test('rejects one character with a megabyte of combining marks', () => {
  expect(exceedsCharacterLimit(`a${'\u0301'.repeat(1_000_000)}`, 60)).toBe(true);
});
