import type { ScoringRules } from '../models/discipline';
import type { Cell } from '../models/results';
import { toShownUnit } from './cells';

function formatDuration(score: number, decimals: number): string {
  const [wholeText, fractionText] = toShownUnit(score, decimals).toFixed(decimals).split('.');
  const totalSeconds = Number(wholeText);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  const clockText = hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
  return fractionText ? `${clockText}.${fractionText}` : clockText;
}

/** The inverse of `parseCell`, with a decimal point. A blank is the empty string. */
export function formatCell(cell: Cell, rules: ScoringRules): string {
  if (typeof cell !== 'number') return cell ?? '';
  if (rules.preset === 'time') return formatDuration(cell, rules.decimals);
  return toShownUnit(cell, rules.decimals).toFixed(rules.decimals);
}

/** A wingsuit total is in tenths of a percent, whatever the decimals of its results. */
export function getTotalDecimals(rules: ScoringRules): number {
  return rules.preset === 'wingsuit' ? 1 : rules.decimals;
}

export function formatTotal(total: number, rules: ScoringRules): string {
  return formatCell(total, { ...rules, decimals: getTotalDecimals(rules) });
}
