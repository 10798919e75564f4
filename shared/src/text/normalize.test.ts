import { expect, test } from 'vitest';
import { matchesQuery, normalizeCode } from './normalize';

test.each([
  ['prostejov', 'Prostějov Cup'],
  ['WLOCLAWEK', 'Włocławek'],
  ['O’Brien–Smith', "O'Brien-Smith"],
  ['inonu', 'İnönü'],
  ['open adriatic', 'Adriatic 4-way Open'],
])('matchesQuery finds "%s" in "%s"', (query, name) => {
  expect(matchesQuery(query, [name])).toBe(true);
});

test('matchesQuery requires every word', () => {
  expect(matchesQuery('adriatic cup', ['Adriatic 4-way Open'])).toBe(false);
});

test('normalizeCode ignores case, spaces and hyphens, and reads Arabic-Indic digits', () => {
  expect(normalizeCode(' abc٢٣ - de‑f۴5 ')).toBe('ABC23DEF45');
});
