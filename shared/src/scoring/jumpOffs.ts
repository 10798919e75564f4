import { MAX_JUMP_OFF_COUNT, MEDAL_RANK_COUNT } from '../constants/scoring';
import type { ScoringRules } from '../models/discipline';
import type { Entrant, ScoreSheet, StandingsRow } from '../models/results';
import { applyWithdrawal, getCell, isOpenCell } from './cells';
import { listMedalClasses } from './classes';
import { countJumpOffs } from './rounds';
import { listLevelTotals, listSharedRanks } from './sharedRanks';
import { computeStandings } from './standings';

export interface JumpOffEntry {
  entrant: Entrant;
  /** The number of the jump-off, from 1. */
  round: number;
}

function isBreakableTie(rows: StandingsRow[], { breaksAllTies }: ScoringRules): boolean {
  return breaksAllTies || rows.some(({ rank }) => rank !== null && rank <= MEDAL_RANK_COUNT);
}

/** Those whose tie a jump-off can break, in any class with medals, and those who have a jump-off score. */
export function listJumpOffEntrants(sheet: ScoreSheet): Entrant[] {
  if (!sheet.discipline.tieBreaks.includes('jump-off')) return [];
  const tiedRows = listMedalClasses(sheet)
    .flatMap((className) => listLevelTotals(computeStandings(sheet, className)))
    .filter((rows) => isBreakableTie(rows, sheet.discipline))
    .flat();
  const tiedIds = new Set(tiedRows.map(({ entrant }) => entrant.id));
  return sheet.entrants.filter(({ id, jumpOffCells }) => tiedIds.has(id) || jumpOffCells.length > 0);
}

/** The ties that remain before the tie-breaks after the jump-off, once the rounds are over or a jump-off has begun. */
function listJumpOffTies(sheet: ScoreSheet): Entrant[][] {
  const { discipline } = sheet;
  if (!discipline.tieBreaks.includes('jump-off')) return [];
  const tieBreaks = discipline.tieBreaks.slice(0, discipline.tieBreaks.indexOf('jump-off') + 1);
  return listMedalClasses(sheet).flatMap((className) => {
    const standings = computeStandings({ ...sheet, discipline: { ...discipline, tieBreaks } }, className);
    return listSharedRanks(standings)
      .filter((rows) => isBreakableTie(rows, discipline))
      .map((rows) => rows.map(({ entrant }) => entrant))
      .filter((entrants) => standings.openRound === null || countJumpOffs(entrants) > 0);
  });
}

/** Those without a result in the tie's latest jump-off or, where that left them level, all for the next one. */
function listNextJumps(tiedEntrants: Entrant[]): JumpOffEntry[] {
  const listOpenEntries = (round: number): JumpOffEntry[] =>
    tiedEntrants
      .filter((entrant) => isOpenCell(applyWithdrawal(entrant, getCell(entrant, { round, isJumpOff: true }))))
      .map((entrant) => ({ entrant, round }));
  const latestRound = Math.max(1, countJumpOffs(tiedEntrants));
  const openEntries = listOpenEntries(latestRound);
  return openEntries.length > 0 ? openEntries : listOpenEntries(latestRound + 1);
}

/** Who has to jump a jump-off next, in jump order. */
export function listPendingJumpOffs(sheet: ScoreSheet): JumpOffEntry[] {
  if (sheet.discipline.state === 'official') return [];
  const entries = listJumpOffTies(sheet)
    .flatMap(listNextJumps)
    .filter(({ round }) => round <= MAX_JUMP_OFF_COUNT);
  const entriesById = new Map(entries.map((entry) => [entry.entrant.id, entry]));
  return sheet.entrants.flatMap(({ id }) => entriesById.get(id) ?? []);
}
