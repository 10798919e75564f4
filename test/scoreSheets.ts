import type { Preset } from '@loadcall/shared/constants/scoring';
import type { Discipline } from '@loadcall/shared/models/discipline';
import type { Cell, Entrant, ScoreSheet } from '@loadcall/shared/models/results';
import { getPresetRules } from '@loadcall/shared/scoring/presets';
import { computeStandings } from '@loadcall/shared/scoring/standings';

/** Entrants by name, which is also their id. An array is short for `{ cells }`. */
export type EntrantTable = Record<string, Cell[] | Partial<Entrant>>;

export function buildScoreSheet(
  preset: Preset,
  table: EntrantTable,
  fields: Partial<Discipline> = {},
): ScoreSheet {
  const entrants = Object.entries(table).map(([name, entry]) => ({
    id: name,
    name,
    bib: null,
    delegation: null,
    classes: [],
    withdrawn: false,
    disqualified: false,
    members: [],
    cells: [],
    jumpOffCells: [],
    ...(Array.isArray(entry) ? { cells: entry } : entry),
  }));
  const discipline: Discipline = {
    ...getPresetRules(preset),
    id: preset,
    competitionId: 'sierra-open',
    name: preset,
    sourceIds: [],
    state: 'provisional',
    ...fields,
  };
  return { discipline, entrants, revision: 0, juryDecisions: [], sources: [] };
}

/** The standings as `["1 A", "2 B", "null C"]`. */
export function listRanks(sheet: ScoreSheet, className: string | null = null) {
  return computeStandings(sheet, className).rows.map(({ rank, entrant }) => `${rank} ${entrant.name}`);
}

export function listTotals(sheet: ScoreSheet, className: string | null = null) {
  return computeStandings(sheet, className).rows.map(({ total }) => total);
}
