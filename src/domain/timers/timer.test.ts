import { formatCountdown, getRemainingMs, toggleTimer, type Timer } from './timer';

const CURRENT_TIME = 100_000;

test.each<[Timer, number]>([
  [{ status: 'running', endTime: CURRENT_TIME + 5000 }, 5000],
  [{ status: 'running', endTime: CURRENT_TIME - 5000 }, 0],
  [{ status: 'paused', remainingMs: 5000 }, 5000],
  [{ status: 'finished' }, 0],
])('the timer %j has %i ms remaining', (timer, expectedMs) => {
  expect(getRemainingMs(timer, CURRENT_TIME)).toBe(expectedMs);
});

test('starting a timer sets its end time', () => {
  expect(toggleTimer({ status: 'paused', remainingMs: 5000 }, CURRENT_TIME)).toEqual({
    status: 'running',
    endTime: CURRENT_TIME + 5000,
  });
});

test('pausing a timer keeps its remaining time', () => {
  expect(toggleTimer({ status: 'running', endTime: CURRENT_TIME + 1234 }, CURRENT_TIME)).toEqual({
    status: 'paused',
    remainingMs: 1234,
  });
});

test.each([
  [0, '0:00'],
  [1, '0:01'],
  [59_001, '1:00'],
  [168_000, '2:48'],
  [3_600_000, '60:00'],
])('formats %i ms as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});
