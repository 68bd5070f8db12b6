import { formatDate, formatMinutes } from './format-time';

test.each([0, 23])('formatDate gives the local date at local hour %d', (hour) => {
  const timestamp = new Date(2026, 5, 1, hour).toISOString();

  expect(formatDate(timestamp)).toBe('June 1, 2026');
});

test.each([
  [5, '5 min'],
  [59, '59 min'],
  [60, '1 hr'],
  [130, '2 hr 10 min'],
  [600, '10 hr'],
])('formatMinutes formats %d as "%s"', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});
