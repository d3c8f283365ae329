import { summarizeLevels, WAVEFORM_BAR_COUNT } from './waveform';

test('keeps the position of the loud part', () => {
  const halfCount = WAVEFORM_BAR_COUNT / 2;

  const bars = summarizeLevels([...Array(500).fill(0), ...Array(500).fill(0.8)]);

  expect(bars).toEqual([...Array(halfCount).fill(0), ...Array(halfCount).fill(80)]);
});

test.each([
  ['one level', [0.5], 50],
  ['no level', [], 0],
])('fills every bar from %s', (_, levels, expectedLevel) => {
  expect(summarizeLevels(levels)).toEqual(Array(WAVEFORM_BAR_COUNT).fill(expectedLevel));
});
