import { DISQUALIFIED_MARK } from '@loadcall/shared/constants/scoring';
import type { Discipline } from '@loadcall/shared/models/discipline';
import type { Cell, ImportProblem, RoundAddress } from '@loadcall/shared/models/results';
import { athleteInputSchema, type AthleteInput } from '@loadcall/shared/models/roster';
import { parseClasses } from '@loadcall/shared/roster/classes';
import { parseCell } from '@loadcall/shared/scoring/parseScore';
import { mapInSlices } from '../../../services/mapInSlices';
import { readSheet, type SheetRow } from '../../../services/sheets/sheetReader';
import {
  checkRoundColumns,
  findColumns,
  isScoreHeader,
  listIgnoredHeadings,
  type Columns,
  type Field,
} from './columns';
import { buildRowError, type ImportRowError } from './rowErrors';

// The apostrophe with which an export keeps a name such as "=Bora" from becoming a formula.
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@＝＋－＠])/;

export interface ImportRow {
  rowNumber: number;
  identity: AthleteInput;
  isDisqualified: boolean;
  /** Blank cells are absent, so they never erase a score. */
  cells: (RoundAddress & { cell: Cell })[];
  rankText: string;
  totalText: string;
}

interface ScoreTable {
  rows: ImportRow[];
  errors: ImportRowError[];
  ignoredColumns: string[];
}

function isDisqualifiedMark(text: string): boolean {
  return [DISQUALIFIED_MARK, 'DQ'].includes(text.toUpperCase());
}

function parseIdentity(
  getField: (field: Field) => string,
  { entrantKind }: Discipline,
): AthleteInput | undefined {
  const classText = getField('class');
  const isTeam = entrantKind === 'team';
  const { data } = athleteInputSchema.safeParse({
    name: getField('name'),
    bib: isTeam ? null : getField('bib'),
    delegation: getField('delegation'),
    classes: isTeam ? [] : parseClasses(classText),
  });
  // A team has one category, which keeps its letter case.
  return data && isTeam && classText ? { ...data, classes: [classText] } : data;
}

function parseRow(
  { rowNumber, cells }: SheetRow,
  columns: Columns,
  discipline: Discipline,
  reportProblem: (code: ImportProblem, text: string) => void,
): ImportRow | null {
  const getField = (field: Field): string =>
    (cells[columns.indexes[field]] ?? '').replace(FORMULA_ESCAPE_PATTERN, '');
  const identity = parseIdentity(getField, discipline);
  if (!identity) {
    reportProblem('invalid_entrant', getField('name'));
    return null;
  }
  const rankText = getField('rank');
  const totalText = getField('total');
  const row: ImportRow = {
    rowNumber,
    identity,
    rankText,
    totalText,
    cells: [],
    isDisqualified: [rankText, totalText].some(isDisqualifiedMark),
  };
  for (const { index, round, isJumpOff } of columns.rounds) {
    const text = cells[index] ?? '';
    const parsed = parseCell(text, discipline);
    if (isDisqualifiedMark(text)) row.isDisqualified = true;
    else if (parsed.problem) reportProblem(parsed.problem, text);
    else if (parsed.cell !== null) row.cells.push({ round, isJumpOff, cell: parsed.cell });
  }
  return row;
}

/** Reads the bytes of a score sheet. A row with a problem is reported and the reading goes on. */
export async function readScoreTable(body: unknown, discipline: Discipline): Promise<ScoreTable> {
  const { header, rows: sheetRows } = await readSheet(body, (cells) => isScoreHeader(cells, discipline));
  const columns = findColumns(header.cells, discipline);
  const columnCount = header.cells.findLastIndex(Boolean) + 1;
  const errors = checkRoundColumns(columns, header, sheetRows, discipline);

  const rows = await mapInSlices(sheetRows, (sheetRow) => {
    function reportProblem(code: ImportProblem, text: string): void {
      errors.push(buildRowError(sheetRow.rowNumber, code, text, discipline));
    }
    const extraCell = sheetRow.cells.slice(columnCount).find(Boolean);
    if (extraCell === undefined) return parseRow(sheetRow, columns, discipline, reportProblem);
    reportProblem('extra_cells', extraCell);
    return null;
  });
  return {
    rows: rows.filter((row) => row !== null),
    errors,
    ignoredColumns: listIgnoredHeadings(columns, header),
  };
}
