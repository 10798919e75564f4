import type { Entrant, ScoreSheet, Standings, StandingsRow } from '../models/results';
import { toSortValue } from './cells';
import { filterByClass, listClasses, listDivisions } from './classes';
import { resolveRounds } from './completeness';
import { deriveOverallEntrants } from './overall';
import { countJumpOffs } from './rounds';
import { groupBySortValue } from './sortKeys';
import { deriveTeamEntrants } from './teamAccuracy';
import { listTieBreakSteps, rankGroups, type Placement } from './tieBreaks';
import { createTotalFunction, getStage, hasTotal } from './totals';

function listScoredEntrants(sheet: ScoreSheet, className: string | null): Entrant[] {
  const entrants = filterByClass(sheet.entrants, className);
  switch (sheet.discipline.preset) {
    case 'team-accuracy':
      return deriveTeamEntrants(sheet, entrants);
    case 'overall':
      return deriveOverallEntrants(
        entrants,
        sheet.sources.map((source) => computeStandings(source, className)),
      );
    default:
      return entrants;
  }
}

/** Among all entrants together, those of each division keep the cut line of that division. */
function resolveClassRounds(sheet: ScoreSheet, className: string | null): Standings {
  const { discipline } = sheet;
  const entrants = listScoredEntrants(sheet, className);
  if (discipline.cuts.length === 0) return resolveRounds([entrants], [], discipline);
  return resolveRounds(
    className === null ? listDivisions(entrants) : [entrants],
    listClasses(sheet.entrants).map((name) => listScoredEntrants(sheet, name)),
    discipline,
  );
}

/** Orders by stage reached, then total. Jump-offs and the jury settle only the latest standings. */
function rankAfterRound(
  sheet: ScoreSheet,
  rows: StandingsRow[],
  round: number,
  isLatest: boolean,
): Placement[] {
  const rules = sheet.discipline;
  const computeTotal = createTotalFunction(rows, round, rules);
  const rankedRows = rows.filter((row) => hasTotal(row, round));
  const groups = groupBySortValue(rankedRows, (row) => -getStage(row, round)).flatMap((stageRows) =>
    groupBySortValue(stageRows, (row) => toSortValue(computeTotal(row.scores), rules)),
  );
  return rankGroups(groups, {
    steps: listTieBreakSteps(rules, round, isLatest ? countJumpOffs(sheet.entrants) : 0),
    breaksAllTies: rules.breaksAllTies,
    juryDecisions: sheet.juryDecisions.filter(({ afterRound }) => isLatest && afterRound === round),
  });
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Rows of equal rank are ordered by name, bib and id, so that the input order never shows. */
function compareRows(first: StandingsRow, second: StandingsRow): number {
  return (
    (first.rank ?? Number.MAX_VALUE) - (second.rank ?? Number.MAX_VALUE) ||
    Number(first.entrant.disqualified) - Number(second.entrant.disqualified) ||
    compareText(first.entrant.name, second.entrant.name) ||
    compareText(first.entrant.bib ?? '', second.entrant.bib ?? '') ||
    compareText(first.entrant.id, second.entrant.id)
  );
}

function discardUnfinishedRounds(row: StandingsRow, countedRounds: number): void {
  row.cells.fill(null, countedRounds);
  row.scores.fill(null, countedRounds);
  if (row.cutAfterRound === countedRounds) row.cutAfterRound = null;
}

/** The standings of one class, or of all entrants. Every rank in the app and the API comes from here. */
export function computeStandings(sheet: ScoreSheet, className: string | null = null): Standings {
  const { discipline } = sheet;
  const { rows, countedRounds, openRound } = resolveClassRounds(sheet, className);
  const eligibleRows = rows.filter(({ entrant }) => !entrant.disqualified);

  for (const { row, rank, tieOutcome } of rankAfterRound(sheet, eligibleRows, countedRounds, true)) {
    row.rank = rank;
    row.tieOutcome = tieOutcome;
  }

  const isOfficial = discipline.state === 'official';
  const computeTotal = createTotalFunction(eligibleRows, countedRounds, discipline);
  for (const row of rows) {
    row.total = computeTotal(row.scores);
    if (isOfficial) discardUnfinishedRounds(row, countedRounds);
  }
  return { countedRounds, openRound: isOfficial ? null : openRound, rows: rows.sort(compareRows) };
}

/** The same standings with each row's `rankHistory`, which costs one more ranking per round. */
export function computeStandingsWithHistory(sheet: ScoreSheet, className: string | null = null): Standings {
  const standings = computeStandings(sheet, className);
  const { rows, countedRounds } = standings;
  // The columns of an overall discipline are not a sequence.
  if (countedRounds === 0 || sheet.discipline.preset === 'overall') return standings;

  const eligibleRows = rows.filter(({ entrant }) => !entrant.disqualified);
  for (const row of rows) row.rankHistory = [...Array<null>(countedRounds - 1).fill(null), row.rank];
  for (let round = 1; round < countedRounds; round += 1) {
    for (const { row, rank } of rankAfterRound(sheet, eligibleRows, round, false)) {
      row.rankHistory[round - 1] = rank;
    }
  }
  return standings;
}
