import { expect, test } from 'vitest';
import { findCurrentPoint, findRecentReading, getCompassPoint, isOverWindLimit } from './conditions';

const NOW_MS = Date.parse('2026-05-14T10:40:00Z');

test.each([
  [0, 'n'],
  [22, 'n'],
  [23, 'ne'],
  [225, 'sw'],
  [338, 'n'],
  [360, 'n'],
])('%i° is %s', (degrees, expectedPoint) => {
  expect(getCompassPoint(degrees)).toBe(expectedPoint);
});

test('the current point is the one whose hour has begun', () => {
  const points = ['09', '10', '11'].map((hour) => ({ time: `2026-05-14T${hour}:00:00Z` }));
  expect(findCurrentPoint(points, NOW_MS)).toBe(points[1]);
});

test('a later point does not replace a missing current one', () => {
  expect(findCurrentPoint([{ time: '2026-05-14T11:00:00Z' }], NOW_MS)).toBeNull();
});

test.each([
  ['10:10', true],
  ['10:09', false],
])('at 10:40 a reading from %s is recent: %s', (time, isRecent) => {
  expect(findRecentReading([{ measuredAt: `2026-05-14T${time}:00Z` }], NOW_MS) !== null).toBe(isRecent);
});

test.each([
  [{ windMs: 6, gustMs: 8.1 }, 8, true],
  [{ windMs: 8, gustMs: null }, 8, false],
  [{ windMs: 20, gustMs: 30 }, null, false],
])('%o is over a limit of %s: %s', (wind, windLimitMs, isOver) => {
  expect(isOverWindLimit(wind, windLimitMs)).toBe(isOver);
});
