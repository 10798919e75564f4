import { showsAverage } from '@loadcall/shared/scoring/presets';
import type { StandingsView } from '@/utils/results/standingsView';

const DIGIT_WIDTH = 9;
const TOTAL_DIGIT_WIDTH = 17;
const CELL_PADDING = 8;
const MIN_ROUND_WIDTH = 36;
const MAX_ROUND_WIDTH = 76;
const MAX_HEADING_LENGTH = 12;
const MIN_FIGURE_WIDTH = 68;
/** The rank, the narrowest name and the row's padding. */
const LEADING_WIDTH = 212;

/** Column widths. `average` is 0 in a discipline that shows none. */
export interface TableLayout {
  round: number;
  total: number;
  average: number;
  gap: number;
}

/** Sizes the columns for their longest text. Null when the table does not fit, and rows become cards. */
export function fitTable(
  { rows, columns, format, sheet }: StandingsView,
  availableWidth: number,
  textScale: number,
): TableLayout | null {
  const highestScore = rows.reduce((highest, row) => Math.max(highest, ...row.scores.map(Number)), 0);
  const highestTotal = rows.reduce((highest, row) => Math.max(highest, row.total), 0);
  const bracketedLength = format.formatCell(highestScore).length + 1;
  const headingLength = Math.min(
    MAX_HEADING_LENGTH,
    Math.max(...columns.map(({ shortLabel }) => shortLabel.length)),
  );

  const minRound =
    Math.max(MIN_ROUND_WIDTH, Math.max(bracketedLength, headingLength) * DIGIT_WIDTH + CELL_PADDING) *
    textScale;
  const total =
    Math.max(MIN_FIGURE_WIDTH, format.formatTotal(highestTotal).length * TOTAL_DIGIT_WIDTH + CELL_PADDING) *
    textScale;
  const gap = Math.max(minRound, (MIN_FIGURE_WIDTH - 2 * CELL_PADDING) * textScale);
  const average = showsAverage(sheet.discipline) ? gap : 0;

  const spareWidth =
    availableWidth - LEADING_WIDTH * textScale - total - average - gap - minRound * columns.length;
  if (spareWidth < 0) return null;
  // The name keeps most of the spare width.
  const round = minRound + Math.max(0, spareWidth - LEADING_WIDTH / 2) / columns.length;
  return { round: Math.min(round, Math.max(minRound, MAX_ROUND_WIDTH)), total, average, gap };
}
