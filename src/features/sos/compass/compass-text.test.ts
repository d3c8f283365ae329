import { formatTurn } from './compass-text';

test.each([
  [350, 20, 'Turn 30° right'],
  [20, 350, 'Turn 30° left'],
  [359, 1, 'On course'],
])('formats the turn from %d° to %d° as "%s"', (headingDegrees, bearingDegrees, expected) => {
  expect(formatTurn(headingDegrees, bearingDegrees)).toBe(expected);
});
