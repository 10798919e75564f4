import { expect, test } from 'vitest';
import { formatCell } from './formatScore';
import { parseCell } from './parseScore';
import { getPresetRules } from './presets';

test.each([
  ['style', '6.56', 656],
  ['style', ' 6,5 ', 650],
  ['style', '٦٫٥٦', 656],
  ['style', '16.000', 1600],
  ['accuracy', '0', 0],
  ['accuracy', '', null],
  ['accuracy', '–', null],
  ['accuracy', 'rj', 'RJ'],
  ['formation', '21.0', 21],
  ['time', '1:02:03.45', 372_345],
  ['time', '75:00', 450_000],
])('%s reads "%s"', (preset, text, cell) => {
  expect(parseCell(text, getPresetRules(preset))).toEqual({ cell });
});

test.each([
  ['accuracy', '17', 'out_of_range'],
  ['placing', '0', 'out_of_range'],
  ['accuracy', '1.5', 'too_many_decimals'],
  ['style', '6.561', 'too_many_decimals'],
  ['points', '1,200', 'too_many_decimals'],
  ['accuracy', '-1', 'not_a_score'],
  ['accuracy', '1e1', 'not_a_score'],
  ['style', '.', 'not_a_score'],
  ['time', '1:75', 'not_a_score'],
])('%s refuses "%s" as %s', (preset, text, problem) => {
  expect(parseCell(text, getPresetRules(preset))).toEqual({ problem });
});

test.each([
  ['style', 700, '7.00'],
  ['time', 372_305, '1:02:03.05'],
  ['time', 5821, '0:58.21'],
])('%s writes %i as %s', (preset, cell, text) => {
  expect(formatCell(cell, getPresetRules(preset))).toBe(text);
});
