import type { ImportDifference, ScoreSheet } from '@loadcall/shared/models/results';
import { toSmallestUnit } from '@loadcall/shared/scoring/cells';
import { formatTotal, getTotalDecimals } from '@loadcall/shared/scoring/formatScore';
import { parseTotal } from '@loadcall/shared/scoring/parseScore';
import { computeStandings } from '@loadcall/shared/scoring/standings';
import { normalizeDigits } from '@loadcall/shared/text/normalize';
import type { ImportRow } from './rows';

/** Compares the ranks and totals that the file states with those computed from `importedSheet`. */
export function listDifferences(
  rows: (ImportRow & { entrantId: string })[],
  importedSheet: ScoreSheet,
): ImportDifference[] {
  const { discipline } = importedSheet;
  const computedRowsById = new Map(computeStandings(importedSheet).rows.map((row) => [row.entrant.id, row]));
  const differences: ImportDifference[] = [];

  for (const { entrantId, rowNumber, identity, rankText, totalText } of rows) {
    const computedRow = computedRowsById.get(entrantId);
    if (!computedRow) continue;
    const location = { rowNumber, entrantName: identity.name };
    // Sheets write a shared rank as "3", "3.", "=3" or "T3".
    const [statedRank] = /\d+/.exec(normalizeDigits(rankText)) ?? [];
    if (statedRank && Number(statedRank) !== computedRow.rank) {
      differences.push({
        ...location,
        field: 'rank',
        sheetValue: rankText,
        computedValue: String(computedRow.rank ?? ''),
      });
    }
    const statedTotal = parseTotal(totalText, discipline);
    if (
      statedTotal !== null &&
      toSmallestUnit(statedTotal, getTotalDecimals(discipline)) !== computedRow.total
    ) {
      differences.push({
        ...location,
        field: 'total',
        sheetValue: totalText,
        computedValue: formatTotal(computedRow.total, discipline),
      });
    }
  }
  return differences;
}
