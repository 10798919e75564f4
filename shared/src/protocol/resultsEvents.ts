import type { CellChange } from '../models/results';

/** Holds no names, so every audience gets the same one. */
export interface ScoresDelta {
  competitionId: string;
  disciplineId: string;
  revision: number;
  changes: CellChange[];
  /** Whether a rank, a leader's total or the counted rounds changed in any discipline. */
  affectsRanks: boolean;
}

export interface ResultsServerEvents {
  scores: (delta: ScoresDelta) => void;
}
