import { formatFailedSavesTitle } from './failed-saves-title';

test('names a single failed save without a count', () => {
  expect(formatFailedSavesTitle(['voice'])).toBe('The voice note was not saved');
});

test('omits a kind that has no failed save', () => {
  expect(formatFailedSavesTitle(['photo', 'photo'])).toBe('2 photos were not saved');
});

test('counts photos and voice notes separately', () => {
  const title = formatFailedSavesTitle(['voice', 'photo', 'voice']);

  expect(title).toBe('1 photo and 2 voice notes were not saved');
});
