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
    if (candidates.length === 0) return null;
    candidates = candidates.filter((entry) => isSameOrUnknown(entry.delegation, delegation));
    candidates = narrowCandidates(candidates, (entry) => enteredIds.has(entry.id));
    return candidates.length > 1 ? 'ambiguous_name' : (candidates[0] ?? 'delegation_mismatch');
  };
}

/** Equal for two rows that would be stored as the same entrant. */
function getRowKey({ entry, identity }: MatchedRow, isTeam: boolean): string {
  if (entry) return entry.id;
  if (identity.bib) return `bib ${getBibKey(identity.bib)}`;
  return `name ${foldText(identity.name)}\n${isTeam ? foldText(identity.classes[0] ?? '') : ''}`;
}

/** Finds each row's athlete or team. A row that could mean several is an error, never a guess. */
export function matchRows(
  rows: ImportRow[],
  roster: RosterEntry[],
  sheet: ScoreSheet,
): { matchedRows: MatchedRow[]; errors: ImportRowError[] } {
  const isTeam = sheet.discipline.entrantKind === 'team';
  const findMatch = createMatcher(roster, sheet);
  const namesWithBib = new Set(rows.flatMap(({ identity }) => (identity.bib ? foldText(identity.name) : [])));
  const rowsByKey = new Map<string, MatchedRow>();

  function addRow(row: ImportRow): ImportProblem | null {
    const entry = findMatch(row.identity);
    if (typeof entry === 'string') return entry;
    const key = getRowKey({ ...row, entry }, isTeam);
    const lacksBib = !row.identity.bib && namesWithBib.has(foldText(row.identity.name));
    if (rowsByKey.has(key) || lacksBib) return 'duplicate_entrant';
    rowsByKey.set(key, { ...row, entry });
    return null;
  }

  const errors = rows.flatMap((row) => {
    const problem = addRow(row);
    return problem ? [buildRowError(row.rowNumber, problem, row.identity.name, sheet.discipline)] : [];
  });
  return { matchedRows: [...rowsByKey.values()], errors };
}
