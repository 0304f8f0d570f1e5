import { formatDuration } from '../../src/utils/format';

test.each([
  [1_000, '1 s'],
  [2_280_000, '38 min'],
  [7_200_000, '2 h'],
  [7_260_000, '2 h 1 min'],
])('a duration of %i ms is "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
