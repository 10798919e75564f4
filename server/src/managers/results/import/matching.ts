import type { Entrant, ImportProblem, ScoreSheet } from '@loadcall/shared/models/results';
import type { AthleteInput } from '@loadcall/shared/models/roster';
import { getBibKey } from '@loadcall/shared/roster/rosterKeys';
import { foldText } from '@loadcall/shared/text/normalize';
import { buildRowError, type ImportRowError } from './rowErrors';
import type { ImportRow } from './rows';

/** An athlete or a team of the competition. */
export type RosterEntry = Pick<Entrant, 'id' | 'name' | 'bib' | 'delegation' | 'classes'>;

export interface MatchedRow extends ImportRow {
  /** Null for someone who is not in the roster yet. */
  entry: RosterEntry | null;
}

type Match = RosterEntry | null | ImportProblem;

/** Keeps the candidates that pass `test`, unless none does. */
function narrowCandidates(candidates: RosterEntry[], test: (entry: RosterEntry) => boolean): RosterEntry[] {
  const remaining = candidates.filter(test);
  return remaining.length > 0 ? remaining : candidates;
}

function isSameOrUnknown(first: string | null | undefined, second: string | null | undefined): boolean {
  return !first || !second || foldText(first) === foldText(second);
}

function createMatcher(
  roster: RosterEntry[],
  { discipline, entrants }: ScoreSheet,
): (identity: AthleteInput) => Match {
  const enteredIds = new Set(entrants.map(({ id }) => id));
  const entriesByBib = new Map(
    roster.flatMap((entry) => (entry.bib ? [[getBibKey(entry.bib), entry] as const] : [])),
  );
  const entriesByName = new Map(roster.map(({ name }): [string, RosterEntry[]] => [foldText(name), []]));
  for (const entry of roster) entriesByName.get(foldText(entry.name))?.push(entry);

  return ({ name, bib, delegation, classes }) => {
    let candidates = entriesByName.get(foldText(name)) ?? [];
    const bibHolder = bib ? entriesByBib.get(getBibKey(bib)) : undefined;
    if (bibHolder) return foldText(bibHolder.name) === foldText(name) ? bibHolder : 'bib_mismatch';
    // A namesake with another bib is another person, and a team in another category is another team.
    if (bib) candidates = candidates.filter((entry) => !entry.bib);
    if (discipline.entrantKind === 'team') {
      candidates = candidates.filter((entry) => isSameOrUnknown(entry.classes[0], classes[0]));
    }
    candidates = narrowCandidates(candidates, (entry) => isSameOrUnknown(entry.delegation, delegation));
    candidates = narrowCandidates(candidates, (entry) => enteredIds.has(entry.id));
    return candidates.length > 1 ? 'ambiguous_name' : (candidates[0] ?? null);
  };
}

/** Equal for two rows that would be stored as the same entrant. */
function getRowKey({ entry, identity }: MatchedRow, isTeam: boolean): string {
  if (entry) return entry.id;
  if (identity.bib) return `bib ${getBibKey(identity.bib)}`;
  return `name ${foldText(identity.name)}\n${isTeam ? foldText(identity.classes[0] ?? '') : ''}`;
}

function countNames(rows: ImportRow[]): Map<string, number> {
  const countsByName = new Map<string, number>();
  for (const name of rows.map(({ identity }) => foldText(identity.name))) {
    countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
  }
  return countsByName;
}

/** Finds each row's athlete or team. A row that could mean several is an error, never a guess. */
export function matchRows(
  rows: ImportRow[],
  roster: RosterEntry[],
  sheet: ScoreSheet,
): { matchedRows: MatchedRow[]; errors: ImportRowError[] } {
  const isTeam = sheet.discipline.entrantKind === 'team';
  const findMatch = createMatcher(roster, sheet);
  const countsByName = countNames(rows);
  const rowsByKey = new Map<string, MatchedRow>();

  function addRow(row: ImportRow): ImportProblem | null {
    const entry = findMatch(row.identity);
    if (typeof entry === 'string') return entry;
    const key = getRowKey({ ...row, entry }, isTeam);
    if (rowsByKey.has(key)) return 'duplicate_entrant';
    rowsByKey.set(key, { ...row, entry });
    const hasNamesake = (countsByName.get(foldText(row.identity.name)) ?? 0) > 1;
    return !entry && !isTeam && !row.identity.bib && hasNamesake ? 'duplicate_entrant' : null;
  }

  const errors = rows.flatMap((row) => {
    const problem = addRow(row);
    return problem ? [buildRowError(row.rowNumber, problem, row.identity.name, sheet.discipline)] : [];
  });
  return { matchedRows: [...rowsByKey.values()], errors };
}
