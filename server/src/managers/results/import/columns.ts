import type { Discipline } from '@loadcall/shared/models/discipline';
import type { RoundAddress } from '@loadcall/shared/models/results';
import { acceptsScores, getRoundCount, getRoundKey } from '@loadcall/shared/scoring/rounds';
import { foldText, normalizeDigits } from '@loadcall/shared/text/normalize';
import type { SheetRow } from '../../../services/sheets/sheetReader';
import { buildRowError, type ImportRowError } from './rowErrors';

// In order of preference: in a sheet with both "team" and "name", the entrant kind decides.
const NAME_HEADINGS = {
  athlete: ['entrant', 'athlete', 'competitor', 'athlete name', 'full name', 'name', 'team'],
  team: ['entrant', 'team', 'team name', 'name', 'competitor', 'athlete'],
};
const FIELD_HEADINGS = {
  bib: ['bib', 'bib no', 'bib number', 'start number'],
  delegation: ['delegation', 'nation', 'country'],
  class: ['class', 'classes', 'category'],
  rank: ['rank', 'place', 'position', 'pos'],
  total: ['total', 'sum'],
};
const SINGLE_ROUND_HEADINGS = ['result', 'score', 'points', 'time'];
const ROUND_PATTERN = /^(?:r|rd|rnd|round)? ?(\d{1,2})$/;
const JUMP_OFF_PATTERN = /^(?:jump ?off|jo) ?(\d{1,2})?$/;
const TASK_PATTERN = /^([a-z]+) ?(\d{1,2})$/;

export type Field = 'name' | keyof typeof FIELD_HEADINGS;

export interface RoundColumn extends RoundAddress {
  index: number;
}

export interface Columns {
  /** -1 for a field that the sheet lacks. */
  indexes: Record<Field, number>;
  rounds: RoundColumn[];
}

function normalizeHeading(heading: string): string {
  return foldText(normalizeDigits(heading).replace(/\([^()]*\)|[\p{P}\p{S}]/gu, ' '));
}

function parseRoundHeading(heading: string, discipline: Discipline): RoundAddress | null {
  const jumpOffMatch = JUMP_OFF_PATTERN.exec(heading);
  if (jumpOffMatch) return { round: Number(jumpOffMatch[1] ?? 1), isJumpOff: true };
  const roundMatch = ROUND_PATTERN.exec(heading);
  if (roundMatch) return { round: Number(roundMatch[1]), isJumpOff: false };

  const [, task, taskRound] = TASK_PATTERN.exec(heading) ?? [];
  const taskIndex = discipline.taskOrder.findIndex((candidate) => candidate === task);
  if (discipline.preset !== 'wingsuit' || taskIndex < 0) return null;
  return { round: (Number(taskRound) - 1) * discipline.taskOrder.length + taskIndex + 1, isJumpOff: false };
}

export function findColumns(headerCells: string[], discipline: Discipline): Columns {
  const headings = headerCells.map(normalizeHeading);
  const findIndex = (names: string[]): number =>
    names.map((name) => headings.indexOf(name)).find((index) => index >= 0) ?? -1;
  const rounds = headings.flatMap((heading, index) => {
    const address = parseRoundHeading(heading, discipline);
    return address ? [{ ...address, index }] : [];
  });
  const resultIndex = findIndex(
    discipline.preset === 'placing' ? ['place', 'result'] : SINGLE_ROUND_HEADINGS,
  );
  if (rounds.length === 0 && getRoundCount(discipline) === 1 && resultIndex >= 0) {
    rounds.push({ round: 1, isJumpOff: false, index: resultIndex });
  }
  const indexes = {
    name: findIndex(NAME_HEADINGS[discipline.entrantKind]),
    bib: findIndex(FIELD_HEADINGS.bib),
    delegation: findIndex(FIELD_HEADINGS.delegation),
    class: findIndex(FIELD_HEADINGS.class),
    rank: findIndex(FIELD_HEADINGS.rank),
    total: findIndex(FIELD_HEADINGS.total),
  };
  return { indexes, rounds };
}

export function isScoreHeader(cells: string[], discipline: Discipline): boolean {
  const { indexes, rounds } = findColumns(cells, discipline);
  return indexes.name >= 0 && rounds.length > 0;
}

/** An empty column for a round that the discipline lacks is harmless. */
export function checkRoundColumns(
  { rounds }: Columns,
  header: SheetRow,
  rows: SheetRow[],
  discipline: Discipline,
): ImportRowError[] {
  return rounds.flatMap((column) => {
    const heading = header.cells[column.index] ?? '';
    if (rounds.find((other) => getRoundKey(other) === getRoundKey(column)) !== column) {
      return [buildRowError(header.rowNumber, 'duplicate_column', heading, discipline)];
    }
    const isKnown = column.round > 0 && acceptsScores(discipline, column);
    if (isKnown || rows.every(({ cells }) => !cells[column.index])) return [];
    return [buildRowError(header.rowNumber, 'unknown_round', heading, discipline)];
  });
}

export function listIgnoredHeadings({ indexes, rounds }: Columns, header: SheetRow): string[] {
  const usedIndexes = [...Object.values(indexes), ...rounds.map(({ index }) => index)];
  return header.cells.filter((heading, index) => heading !== '' && !usedIndexes.includes(index));
}
