import type { ScoringRules } from '../models/discipline';
import type { Cell, Entrant, RoundAddress } from '../models/results';
import { isLowestBest } from './presets';

export function toSmallestUnit(shownValue: number, decimals: number): number {
  return Math.round(shownValue * 10 ** decimals);
}

export function toShownUnit(score: number, decimals: number): number {
  return score / 10 ** decimals;
}

export function getCell(entrant: Entrant, { round, isJumpOff }: RoundAddress): Cell {
  return (isJumpOff ? entrant.jumpOffCells : entrant.cells)[round - 1] ?? null;
}

export function hasEnteredCells(entrant: Entrant): boolean {
  return [...entrant.cells, ...entrant.jumpOffCells].some((cell) => cell !== null);
}

/** A blank and a granted rejump both keep a round open. */
export function isOpenCell(cell: Cell): boolean {
  return cell === null || cell === 'RJ';
}

/** A withdrawn entrant does not start what is still open, a granted rejump included. */
export function applyWithdrawal(entrant: Entrant, cell: Cell): Cell {
  return entrant.withdrawn && isOpenCell(cell) ? 'DNS' : cell;
}

/** Null for times and places, and wherever lowest wins without a maximum. */
export function getWorstScore(rules: ScoringRules): number | null {
  if (!isLowestBest(rules)) return 0;
  if (rules.maxScore === null || rules.preset === 'time' || rules.preset === 'placing') return null;
  return toSmallestUnit(rules.maxScore, rules.decimals);
}

export function getCellScore(cell: Cell, rules: ScoringRules): number | null {
  if (typeof cell === 'number') return cell;
  return cell === 'DNS' || cell === 'DNF' ? getWorstScore(rules) : null;
}

/** Maps a score or total to a number that sorts the best first. */
export function toSortValue(score: number, rules: ScoringRules): number {
  return isLowestBest(rules) ? score : -score;
}

/** Replacing a result is a correction and needs a reason, unless a rejump is granted for it. */
export function requiresReason(storedCell: Cell, newCell: Cell): boolean {
  return !isOpenCell(storedCell) && newCell !== storedCell && newCell !== 'RJ';
}

/** Entering what a cell already holds changes nothing, except that `RJ` over `RJ` grants a further rejump. */
export function isCellChange(previousCell: Cell, newCell: Cell): boolean {
  return newCell !== previousCell || newCell === 'RJ';
}
