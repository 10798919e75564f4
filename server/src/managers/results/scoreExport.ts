import { DISQUALIFIED_MARK } from '@loadcall/shared/constants/scoring';
import type { Cell, RoundAddress, ScoreSheet, StandingsRow } from '@loadcall/shared/models/results';
import { getCell } from '@loadcall/shared/scoring/cells';
import { formatCell, formatTotal } from '@loadcall/shared/scoring/formatScore';
import {
  countJumpOffs,
  getRoundCount,
  getRoundKey,
  listRoundAddresses,
} from '@loadcall/shared/scoring/rounds';
import { computeStandings } from '@loadcall/shared/scoring/standings';
import { stringify } from 'csv-stringify/sync';

/** An implied cut stays blank: written out, it would take the entrant out of every class on import. */
function getExportedCell({ entrant, cells }: StandingsRow, address: RoundAddress): Cell {
  const cell = cells[address.round - 1] ?? null;
  return address.isJumpOff || cell === 'CUT' ? getCell(entrant, address) : cell;
}

/** A spreadsheet that expects decimal commas also expects semicolons between the cells. */
export function exportStandings(
  sheet: ScoreSheet,
  className: string | null,
  hasDecimalComma: boolean,
): string {
  const { discipline } = sheet;
  const addresses = listRoundAddresses(getRoundCount(discipline), countJumpOffs(sheet.entrants));
  const localize = (text: string): string => (hasDecimalComma ? text.replace('.', ',') : text);

  const records = computeStandings(sheet, className).rows.map((row) => [
    row.entrant.disqualified ? DISQUALIFIED_MARK : row.rank,
    row.entrant.bib,
    row.entrant.name,
    row.entrant.delegation,
    row.entrant.classes.join(', '),
    ...addresses.map((address) => localize(formatCell(getExportedCell(row, address), discipline))),
    row.rank === null ? '' : localize(formatTotal(row.total, discipline)),
  ]);
  const header = ['rank', 'bib', 'entrant', 'delegation', 'class', ...addresses.map(getRoundKey), 'total'];
  return stringify([header, ...records], {
    bom: true,
    delimiter: hasDecimalComma ? ';' : ',',
    record_delimiter: 'windows',
    escape_formulas: true,
  });
}
