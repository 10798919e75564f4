import type { StandingsRow } from '@loadcall/shared/models/results';
import { getRankMove } from '@loadcall/shared/scoring/highlights';
import type { TFunction } from 'i18next';
import { joinLabelParts } from '@/utils/text/accessibilityLabel';
import { buildRowView, hasContent, type CellView, type StandingsView } from './standingsView';

export function describeCell(t: TFunction, { format }: StandingsView, { column, cell }: CellView): string {
  let value = typeof cell === 'string' ? t(`results.marks.${cell}`) : format.formatCell(cell);
  if (typeof cell === 'number' && !column.isCounted) value = t('results.notCounted', { score: value });
  return t('results.labelledValue', { label: column.label, value });
}

/** The row as one sentence for the screen reader. */
export function describeRow(
  t: TFunction,
  view: StandingsView,
  row: StandingsRow,
  isStarred: boolean,
): string {
  const { name, delegation, cells, totalText, gapText } = buildRowView(t, view, row);
  const describeValue = (label: string, value: string | number): string =>
    t('results.labelledValue', { label, value });
  const move = getRankMove(row);
  return joinLabelParts([
    row.rank !== null && describeValue(t('results.rank'), row.rank),
    name,
    delegation,
    isStarred && t('results.starred'),
    row.entrant.disqualified && t('results.marks.DSQ'),
    row.rank !== null && describeValue(t('results.total'), totalText),
    gapText && describeValue(t('results.gap'), gapText),
    move > 0 && t('results.moveUp', { places: move }),
    move < 0 && t('results.moveDown', { places: -move }),
    ...cells.filter(hasContent).map((cell) => describeCell(t, view, cell)),
  ]);
}
