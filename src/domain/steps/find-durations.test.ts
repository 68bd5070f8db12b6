import { findDurations } from './find-durations';

test.each([
  ['20 seconds', 20],
  ['15 SECS', 15],
  ['15s', 15],
  ['1½ min', 90],
  ['1-1/2 minutes', 90],
  ['2,5 minutes', 150],
  ['1 minute 30 seconds', 90],
  ['1 minute and 30 seconds', 90],
  ['1m30s', 90],
  ['2:30 minutes', 150],
  ['a minute', 60],
  ['another minute', 60],
  ['a minute and a half', 90],
  ['two minutes', 120],
  ['two and a half minutes', 150],
  ['2 more minutes', 120],
  ['sixteen seconds', 16],
  ['forty-five seconds', 45],
  ['half a minute', 30],
  ['a quarter of an hour', 900],
  ['half an hour', 1800],
  ['an hour', 3600],
])('reads %j as %d seconds', (label, seconds) => {
  expect(findDurations(`Stir for ${label}, then strain.`)).toEqual([{ seconds, label }]);
});

test.each([
  ['3–4 minutes', 180],
  ['3 - 4 minutes', 180],
  ['3 to 4 minutes', 180],
  ['three or four minutes', 180],
  ['30 seconds to 1 minute', 30],
  ['45 minutes to 2 hours', 2700],
])('uses the lower bound of %j', (label, seconds) => {
  expect(findDurations(`Steep ${label}.`)).toEqual([{ seconds, label }]);
});

test('uses the lower bound of a range written with "between"', () => {
  expect(findDurations('Steep between 3 and 4 minutes.')).toMatchObject([{ seconds: 180 }]);
});

test('reads a duration used as an adjective', () => {
  expect(findDurations('Give it a 10-second shake.')).toMatchObject([{ seconds: 10 }]);
});

test('returns several durations in the order of the step', () => {
  expect(findDurations('Simmer 5 minutes, cool 2 hours and blend 30 seconds.')).toEqual([
    { seconds: 300, label: '5 minutes' },
    { seconds: 30, label: '30 seconds' },
  ]);
});

test('returns a repeated duration once', () => {
  expect(findDurations('Shake 10 seconds, add ice and shake 10 seconds more.')).toHaveLength(1);
});

test.each([
  'Chill for 2 hours.',
  'Chill for 61 minutes.',
  'Chill for 1 hour 30 minutes.',
  'Chill for 1 hr. 30 min.',
  'Chill for 1 hour, 30 minutes.',
  'Chill for an hour and a half.',
  'Chill for twenty-four hours.',
  'Strain into a second glass.',
  'Wait a few minutes.',
  'Wait 0 seconds.',
  'Add 8 mint leaves and 30 ml gin.',
  'Serve it as in the 80s or the 1920s.',
])('finds no duration in %j', (stepText) => {
  expect(findDurations(stepText)).toEqual([]);
});
