import {
  MAX_BIB_LENGTH,
  MAX_CLASS_LENGTH,
  MAX_NAME_LENGTH,
  type EntryField,
} from '@loadcall/shared/constants/roster';
import type { Competition } from '@loadcall/shared/models/competition';
import type { EntryRowError } from '@loadcall/shared/models/entryImport';
import type { AthleteInput, Team } from '@loadcall/shared/models/roster';
import { isStandardClass, mergeClasses, parseClasses, splitList } from '@loadcall/shared/roster/classes';
import { parseBib } from '@loadcall/shared/roster/rosterKeys';
import { foldText } from '@loadcall/shared/text/normalize';
import { mapInSlices } from '../../../services/mapInSlices';
import type { SheetRow } from '../../../services/sheets/sheetReader';
import type { ColumnFields } from './entryColumns';
import { buildRowError } from './entryRowErrors';

export type TeamReference = Pick<Team, 'competitionId' | 'name' | 'category'>;

/** What one row, or several rows about one person, say. */
export interface SheetAthlete extends AthleteInput {
  rowNumber: number;
  sportIds: string[];
  teams: TeamReference[];
}

export interface ImportTarget {
  /** The sport of a row that names none. */
  competition: Competition;
  /** The sports that the caller organises in the competition's event, or the competition alone. */
  sports: Competition[];
}

const BLANK_CELL_PATTERN = /^(\p{Pd}+|n\/a)$/iu;
const FORMULA_ERROR_PATTERN = /^#(N\/A|[A-Z/0]+[!?])$/;
const TOTAL_LABEL_PATTERN = /^((grand |sub)?totals?|totale|summe|gesamt):?$/i;
const UNSPECIFIED_GENDER = 'x';
const EXCERPT_LENGTH = 40;

function getExcerpt(text: string): string {
  return text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text;
}

/** Matches a sport's name, or its kind of sport where only one competition is of that kind. */
function findSportId(name: string, sports: Competition[]): string | undefined {
  const key = foldText(name);
  const namedSports = sports.filter((sport) => foldText(sport.name) === key);
  const matches = namedSports.length > 0 ? namedSports : sports.filter(({ sport }) => sport === key);
  return matches.length === 1 ? matches[0]?.id : undefined;
}

/** Returns null if `cell` names a sport that is not among the target's. */
function parseSportIds(cell: string, { competition, sports }: ImportTarget): string[] | null {
  const names = findSportId(cell, sports) ? [cell] : splitList(cell);
  if (names.length === 0) return [competition.id];
  const sportIds = names.map((name) => findSportId(name, sports));
  return sportIds.every((id) => id !== undefined) ? [...new Set(sportIds)] : null;
}

function isTotalRow({ cells }: SheetRow): boolean {
  return TOTAL_LABEL_PATTERN.test(cells.find(Boolean) ?? '');
}

function findLengthError(rowNumber: number, values: string[], limit: number): EntryRowError | undefined {
  const value = values.find(({ length }) => length > limit);
  return value ? buildRowError(rowNumber, 'text_too_long', { value: getExcerpt(value), limit }) : undefined;
}

function findCellError({ rowNumber, cells }: SheetRow, fields: ColumnFields): EntryRowError | undefined {
  if (cells.slice(fields.length).some(Boolean)) return buildRowError(rowNumber, 'extra_cells');
  const importedCells = cells.filter((_, index) => fields[index]);
  const formulaError = importedCells.find((cell) => FORMULA_ERROR_PATTERN.test(cell));
  if (formulaError) return buildRowError(rowNumber, 'formula_error', { value: getExcerpt(formulaError) });
  return findLengthError(rowNumber, importedCells, MAX_NAME_LENGTH);
}

function parseRow(
  { rowNumber, cells }: SheetRow,
  fields: ColumnFields,
  target: ImportTarget,
): SheetAthlete | EntryRowError {
  function readField(field: EntryField): string {
    return cells.filter((cell, index) => fields[index] === field && !BLANK_CELL_PATTERN.test(cell)).join(',');
  }

  const name = readField('name') || `${readField('firstName')} ${readField('lastName')}`.trim();
  if (!/\p{L}/u.test(name)) return buildRowError(rowNumber, 'name_missing');

  const genderClasses = parseClasses(readField('gender')).filter((gender) => gender !== UNSPECIFIED_GENDER);
  if (!genderClasses.every(isStandardClass)) {
    return buildRowError(rowNumber, 'unknown_gender', { value: getExcerpt(readField('gender')) });
  }

  const sportIds = parseSportIds(readField('sport'), target);
  if (!sportIds) return buildRowError(rowNumber, 'unknown_sport', { value: getExcerpt(readField('sport')) });

  const teamName = readField('team');
  const teamSportId = sportIds.includes(target.competition.id) ? target.competition.id : sportIds[0];
  const athlete = {
    rowNumber,
    name,
    bib: parseBib(readField('bib')),
    delegation: readField('delegation') || null,
    classes: mergeClasses(genderClasses, parseClasses(readField('class'))),
    sportIds,
    teams:
      teamName && teamSportId
        ? [{ competitionId: teamSportId, name: teamName, category: readField('category') }]
        : [],
  };
  return (
    findLengthError(rowNumber, [name], MAX_NAME_LENGTH) ??
    findLengthError(rowNumber, [athlete.bib ?? ''], MAX_BIB_LENGTH) ??
    findLengthError(rowNumber, athlete.classes, MAX_CLASS_LENGTH) ??
    athlete
  );
}

/** `fields` has one item for each column of the header. */
export async function parseEntryRows(
  rows: SheetRow[],
  fields: ColumnFields,
  target: ImportTarget,
): Promise<{ athletes: SheetAthlete[]; errors: EntryRowError[] }> {
  const results = await mapInSlices(
    rows.filter((row) => !isTotalRow(row)),
    (row) => findCellError(row, fields) ?? parseRow(row, fields, target),
  );
  return {
    athletes: results.filter((result) => 'name' in result),
    errors: results.filter((result) => 'code' in result),
  };
}
