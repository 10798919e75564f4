import { MAX_CLASS_COUNT } from '@loadcall/shared/constants/roster';
import type { EntryRowError } from '@loadcall/shared/models/entryImport';
import { isGenderClass, mergeClasses } from '@loadcall/shared/roster/classes';
import { getBibKey, getTeamKey } from '@loadcall/shared/roster/rosterKeys';
import { foldText } from '@loadcall/shared/text/normalize';
import { iterateInSlices } from '../../../services/iterateInSlices';
import { buildRowError } from './entryRowErrors';
import type { SheetAthlete, TeamReference } from './entryRows';

export function getSportTeamKey(team: TeamReference): string {
  return `${team.competitionId}\n${getTeamKey(team)}`;
}

/** True unless both values are given and differ. */
function areCompatible(first: string | null | undefined, second: string | null | undefined): boolean {
  return !first || !second || foldText(first) === foldText(second);
}

function getIdentityKey({ name, bib, delegation }: SheetAthlete): string {
  return `${foldText(name)}\n${bib ? `bib ${getBibKey(bib)}` : `delegation ${foldText(delegation ?? '')}`}`;
}

/** One person has at most one row without a bib for each sport and team category. */
function listEntryKeys({ sportIds, teams }: SheetAthlete): string[] {
  return sportIds.map((sportId) => {
    const team = teams.find(({ competitionId }) => competitionId === sportId);
    return `${sportId}\n${foldText(team?.category ?? '')}`;
  });
}

function hasConflict(first: SheetAthlete, second: SheetAthlete): boolean {
  return (
    !areCompatible(first.delegation, second.delegation) ||
    !areCompatible(first.classes.find(isGenderClass), second.classes.find(isGenderClass))
  );
}

/**
 * Joins the rows of one person: those with the same name and bib or, without a bib, with the same name and
 * delegation. Rows that could be either one person or two are an error.
 */
export async function mergeRows(
  rows: SheetAthlete[],
): Promise<{ athletes: SheetAthlete[]; errors: EntryRowError[] }> {
  const groupsByKey = new Map<string, { athlete: SheetAthlete; entryKeys: Set<string> }>();
  const errors: EntryRowError[] = [];
  for await (const row of iterateInSlices(rows)) {
    const key = getIdentityKey(row);
    const rowEntryKeys = listEntryKeys(row);
    const group = groupsByKey.get(key);
    if (!group) {
      groupsByKey.set(key, { athlete: { ...row, teams: [...row.teams] }, entryKeys: new Set(rowEntryKeys) });
      continue;
    }
    const { athlete, entryKeys } = group;
    const errorValues = { name: row.name, otherRowNumber: athlete.rowNumber };
    if (!row.bib && rowEntryKeys.some((entryKey) => entryKeys.has(entryKey))) {
      errors.push(buildRowError(row.rowNumber, 'duplicate_name', errorValues));
    } else if (hasConflict(athlete, row)) {
      errors.push(buildRowError(row.rowNumber, 'conflicting_rows', errorValues));
    } else if (athlete.classes.length > MAX_CLASS_COUNT) {
      errors.push(buildRowError(row.rowNumber, 'too_many_classes', { limit: MAX_CLASS_COUNT }));
    } else {
      athlete.delegation ??= row.delegation;
      athlete.classes = mergeClasses(athlete.classes, row.classes);
      athlete.sportIds = [...new Set([...athlete.sportIds, ...row.sportIds])];
      athlete.teams.push(...row.teams);
      for (const entryKey of rowEntryKeys) entryKeys.add(entryKey);
    }
  }
  return { athletes: [...groupsByKey.values()].map(({ athlete }) => athlete), errors };
}
