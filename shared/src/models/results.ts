import type { DisciplineState, Mark, Preset, TieBreak } from '../constants/scoring';
import type { Discipline, JuryDecision } from './discipline';

/** A score as an integer in the discipline's smallest unit, a mark, or null while not yet scored. */
export type Cell = number | Mark | null;

/** A round or a jump-off. Both count from 1. */
export interface RoundAddress {
  round: number;
  isJumpOff: boolean;
}

export interface CellChange extends RoundAddress {
  entrantId: string;
  cell: Cell;
}

export interface Identity {
  /** The id of the athlete or team. */
  id: string;
  name: string;
  bib: string | null;
  delegation: string | null;
}

export interface EntrantMember extends Identity {
  firstRound: number;
  lastRound: number | null;
}

export interface Entrant extends Identity {
  /** An athlete's classes, or a team's category. */
  classes: string[];
  withdrawn: boolean;
  disqualified: boolean;
  /** In order of position. Empty for an athlete. */
  members: EntrantMember[];
  /** By round index. Trailing blanks may be absent. */
  cells: Cell[];
  jumpOffCells: Cell[];
}

/** Everything that a discipline's standings are computed from. */
export interface ScoreSheet {
  discipline: Discipline;
  /** Grows by one with each write to the discipline. */
  revision: number;
  /** In jump order. */
  entrants: Entrant[];
  juryDecisions: JuryDecision[];
  sources: ScoreSheet[];
}

export type TieOutcome = TieBreak | 'jury' | 'shared' | 'open-jump-off';

export interface StandingsRow {
  entrant: Entrant;
  rank: number | null;
  /** In the smallest unit, over the counted rounds. */
  total: number;
  /** One per round, with the implied `CUT` and `DNS` marks filled in. */
  cells: Cell[];
  /** The numeric value of each cell, in rounds that do not count yet too. */
  scores: (number | null)[];
  /** The rank after each counted round. Only `computeStandingsWithHistory` fills it. */
  rankHistory: (number | null)[];
  cutAfterRound: number | null;
  /** Null unless another entrant has the same stage and total. */
  tieOutcome: TieOutcome | null;
}

export interface OpenRound {
  round: number;
  scoredCount: number;
  entrantCount: number;
}

export interface Standings {
  countedRounds: number;
  /** The first incomplete round. Null when all are complete or the discipline is official. */
  openRound: OpenRound | null;
  /** In rank order, unranked entrants last. */
  rows: StandingsRow[];
}

/** A row of `GET /results`. Scores are in the unit shown, and times in seconds. */
export interface Result {
  competitionId: string;
  entrantId: string;
  entrantName: string;
  category: string;
  roundScores: (number | null)[];
  total: number;
  rank: number | null;
}

export interface ResultList {
  countedRounds: number;
  results: Result[];
}

export interface RankedEntrant extends Identity {
  rank: number;
  /** The total as it is shown, with a decimal point. */
  totalText: string;
}

export interface Podium {
  /** Null for the standings of all entrants together. */
  className: string | null;
  /** Everyone ranked 1, 2 or 3. */
  medallists: RankedEntrant[];
}

export interface DisciplineSummary {
  id: string;
  competitionId: string;
  name: string;
  preset: Preset;
  entrantKind: Discipline['entrantKind'];
  state: DisciplineState;
  countedRounds: number;
  roundCount: number;
  /** Everyone ranked first. */
  leaders: RankedEntrant[];
  /** Empty unless the discipline is official. */
  podiums: Podium[];
}

export interface DisciplineRanks {
  disciplineId: string;
  disciplineName: string;
  medalClasses: { className: string | null; rankedCount: number }[];
  /** Each entrant's rank in the first of `medalClasses` that they are in. */
  ranksByEntrantId: Record<string, number | null>;
}

export interface Correction {
  id: number;
  kind: 'score' | 'import' | 'disqualification' | 'state';
  entrantId: string | null;
  round: number | null;
  isJumpOff: boolean;
  oldValue: string;
  newValue: string;
  /** Null where names are masked, because free text can name people. */
  reason: string | null;
  /** Sent to organisers only. */
  authorEmail: string | null;
  createdAt: string;
}

export type ScoreProblem = 'not_a_score' | 'too_many_decimals' | 'out_of_range';

export type ImportProblem =
  | ScoreProblem
  | 'invalid_entrant'
  | 'ambiguous_name'
  | 'bib_mismatch'
  | 'delegation_mismatch'
  | 'duplicate_entrant'
  | 'unknown_round'
  | 'duplicate_column'
  | 'extra_cells';

/** A rank or total in the imported sheet that differs from the computed one. */
export interface ImportDifference {
  rowNumber: number;
  entrantName: string;
  field: 'rank' | 'total';
  sheetValue: string;
  computedValue: string;
}

export interface ImportSummary {
  rowCount: number;
  newEntrantCount: number;
  newScoreCount: number;
  changedScoreCount: number;
  ignoredColumns: string[];
  /** The first 100. */
  differences: ImportDifference[];
  differenceCount: number;
}
