import { formatCount } from './format-count';

test.each([
  [0, '0 drinks'],
  [1, '1 drink'],
  [2, '2 drinks'],
  [1238, '1,238 drinks'],
])('formats the count %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'drink')).toBe(expected);
});
