import { sortNewestFirst } from './sort-newest-first';

function sortTimestamps(timestamps: readonly string[]): string[] {
  return sortNewestFirst(timestamps, (timestamp) => timestamp);
}

test('orders by time and not by text', () => {
  const oldest = '2026-06-01T13:00:00+02:00';
  const middle = '2026-06-01T12:00:00Z';
  const newest = '2026-06-01T12:00:00.001Z';

  expect(sortTimestamps([middle, oldest, newest])).toEqual([newest, middle, oldest]);
});

test('keeps the order of ties', () => {
  const oldest = '2025-01-01T00:00:00Z';
  const ties = ['2026-06-01T13:00:00+01:00', '2026-06-01T12:00:00Z', '2026-06-01T14:00:00+02:00'];
  const newest = '2027-01-01T00:00:00Z';

  expect(sortTimestamps([oldest, ...ties, newest])).toEqual([newest, ...ties, oldest]);
});
