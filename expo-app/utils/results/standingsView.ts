import { DISQUALIFIED_MARK } from '@loadcall/shared/constants/scoring';
import type {
  Cell,
  RoundAddress,
  ScoreSheet,
  Standings,
  StandingsRow,
} from '@loadcall/shared/models/results';
import { getCell } from '@loadcall/shared/scoring/cells';
import { awardsMedals } from '@loadcall/shared/scoring/classes';
import { getGapToLeader, listBestScores } from '@loadcall/shared/scoring/highlights';
import { showsAverage } from '@loadcall/shared/scoring/presets';
import {
  countJumpOffs,
  getRoundCount,
  getRoundKey,
  listRoundAddresses,
} from '@loadcall/shared/scoring/rounds';
import { computeStandingsWithHistory } from '@loadcall/shared/scoring/standings';
import { getStage } from '@loadcall/shared/scoring/totals';
import type { TFunction } from 'i18next';
import { getClassLabel, getPersonName } from '@/utils/roster/athleteText';
import { joinDetails } from '@/utils/text/bidi';
import type { Formatter } from '@/utils/text/format';
import { getDistinctDelegation, getRoundLabel } from './labels';
import { BLANK_TEXT, createScoreFormat, type ScoreFormat } from './scoreFormat';

export interface RoundColumn extends RoundAddress {
  key: string;
  label: string;
  shortLabel: string;
  isCounted: boolean;
  isOpen: boolean;
  bestScore: number | null;
}

/** Standings with everything that the screens and the printed sheet need to write them. */
export interface StandingsView extends Standings {
  sheet: ScoreSheet;
  className: string | null;
  hasMedals: boolean;
  columns: RoundColumn[];
  format: ScoreFormat;
}

export interface CellView {
  column: RoundColumn;
  cell: Cell;
  text: string;
  tone: 'foreground' | 'muted' | 'success' | 'warning';
}

export interface RowView {
  name: string;
  delegation: string | null;
  cells: CellView[];
  totalText: string;
  gapText: string | null;
  averageText: string | null;
}

export function buildStandingsView(
  t: TFunction,
  formatter: Formatter,
  sheet: ScoreSheet,
  className: string | null,
): StandingsView {
  const { discipline } = sheet;
  const standings = computeStandingsWithHistory(sheet, className);
  const bestScores = listBestScores(standings, discipline);
  const jumpOffCount = countJumpOffs(standings.rows.map(({ entrant }) => entrant));
  const columns = listRoundAddresses(getRoundCount(discipline), jumpOffCount).map((address) => ({
    ...address,
    key: getRoundKey(address),
    label: getRoundLabel(t, sheet, address),
    shortLabel: getRoundLabel(t, sheet, address, 'short'),
    isCounted: address.isJumpOff || address.round <= standings.countedRounds,
    isOpen: !address.isJumpOff && address.round === standings.openRound?.round,
    bestScore: address.isJumpOff ? null : (bestScores[address.round - 1] ?? null),
  }));
  return {
    ...standings,
    sheet,
    className,
    hasMedals: awardsMedals(sheet, className),
    columns,
    format: createScoreFormat(discipline, formatter),
  };
}

export function buildCellView({ format }: StandingsView, row: StandingsRow, column: RoundColumn): CellView {
  const cell = column.isJumpOff ? getCell(row.entrant, column) : (row.cells[column.round - 1] ?? null);
  const text = format.formatCell(cell);
  if (cell === null || cell === 'CUT') return { column, cell, text: BLANK_TEXT, tone: 'muted' };
  if (typeof cell !== 'number') return { column, cell, text, tone: cell === 'RJ' ? 'warning' : 'muted' };
  if (!column.isCounted) return { column, cell, text: `(${text})`, tone: 'warning' };
  const isBest = cell === column.bestScore && !row.entrant.disqualified;
  return { column, cell, text, tone: isBest ? 'success' : 'foreground' };
}

export function buildRowView(t: TFunction, view: StandingsView, row: StandingsRow): RowView {
  const { format, sheet, countedRounds } = view;
  const isRanked = row.rank !== null;
  const unrankedText = row.entrant.disqualified ? DISQUALIFIED_MARK : BLANK_TEXT;
  const gap = row.rank === 1 ? null : getGapToLeader(row, view);
  return {
    name: getPersonName(t, row.entrant.name),
    delegation: getDistinctDelegation(row.entrant),
    cells: view.columns.map((column) => buildCellView(view, row, column)),
    totalText: isRanked ? format.formatTotal(row.total) : unrankedText,
    gapText: gap === null ? null : format.formatGap(gap),
    averageText:
      isRanked && showsAverage(sheet.discipline)
        ? format.formatAverage(row.total, getStage(row, countedRounds))
        : null,
  };
}

export function hasContent({ cell }: CellView): boolean {
  return cell !== null && cell !== 'CUT';
}

/** "Style · Women" */
export function getStandingsTitle(t: TFunction, { sheet, className }: StandingsView): string {
  return joinDetails(sheet.discipline.name, className && getClassLabel(t, className));
}
