import { MARKS, MAX_STORED_SCORE } from '../constants/scoring';
import type { ScoringRules } from '../models/discipline';
import type { Cell, ScoreProblem } from '../models/results';
import { normalizeDigits } from '../text/normalize';
import { toSmallestUnit } from './cells';

const BLANK_PATTERN = /^[-–—]?$/;
const NUMBER_PATTERN = /^(\d+|(?=\.\d))(?:\.(\d*))?$/;
const TIME_PATTERN = /^(\d+(?::[0-5]\d){0,2})(?:\.(\d*))?$/;

export type ParsedCell = { cell: Cell; problem?: undefined } | { problem: ScoreProblem };

function normalizeScoreText(text: string): string {
  return normalizeDigits(text.normalize('NFKC')).trim().toUpperCase().replace(/[,٫]/, '.');
}

/** Splits a number or an h:mm:ss time into its whole part and its significant decimal digits. */
function splitNumber(text: string, rules: ScoringRules): { whole: number; fraction: string } | null {
  const match = (rules.preset === 'time' ? TIME_PATTERN : NUMBER_PATTERN).exec(text);
  if (!match) return null;
  const [, wholeText = '', fractionText = ''] = match;
  return {
    whole: wholeText.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0),
    // "1,200" may be 1200, so three digits are never shortened to fit fewer decimals.
    fraction:
      fractionText.length === 3 && rules.maxScore === null && rules.preset !== 'time'
        ? fractionText
        : fractionText.replace(/0+$/, ''),
  };
}

/** Reads a typed or imported cell. A score is never clamped or rounded. */
export function parseCell(text: string, rules: ScoringRules): ParsedCell {
  const normalizedText = normalizeScoreText(text);
  if (BLANK_PATTERN.test(normalizedText)) return { cell: null };
  const mark = MARKS.find((candidate) => candidate === normalizedText);
  if (mark) return { cell: mark };

  const parts = splitNumber(normalizedText, rules);
  if (!parts) return { problem: 'not_a_score' };
  if (parts.fraction.length > rules.decimals) return { problem: 'too_many_decimals' };

  const score = parts.whole * 10 ** rules.decimals + Number(parts.fraction.padEnd(rules.decimals, '0'));
  const minScore = rules.preset === 'placing' || rules.preset === 'time' ? 1 : 0;
  const maxScore =
    rules.maxScore === null ? MAX_STORED_SCORE : toSmallestUnit(rules.maxScore, rules.decimals);
  return score < minScore || score > maxScore ? { problem: 'out_of_range' } : { cell: score };
}

/** Reads a sheet's own total in the unit shown. It may carry a spreadsheet's floating-point noise. */
export function parseTotal(text: string, rules: ScoringRules): number | null {
  const parts = splitNumber(normalizeScoreText(text), rules);
  return parts && parts.whole + Number(`0.${parts.fraction}`);
}
