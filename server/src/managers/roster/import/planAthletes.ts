import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { MAX_CLASS_COUNT } from '@loadcall/shared/constants/roster';
import type { EntryRowError } from '@loadcall/shared/models/entryImport';
import { mergeClasses } from '@loadcall/shared/roster/classes';
import { foldText } from '@loadcall/shared/text/normalize';
import { iterateInSlices } from '../../../services/iterateInSlices';
import { mapInSlices } from '../../../services/mapInSlices';
import { buildRowError } from './entryRowErrors';
import type { SheetAthlete } from './entryRows';
import { listSportBibKeys, matchAthletes } from './matchAthletes';
import type { StoredAthlete } from './storedRoster';

/** An athlete as the import leaves it. */
export interface PlannedAthlete extends SheetAthlete {
  id: string;
  stored: StoredAthlete | undefined;
  addedSportIds: string[];
  hasChangedDetails: boolean;
}

/** Maps "SPAIN" to a "Spain" that came first, so that a delegation has one row in the medal table. */
function buildDelegationSpellings(athletes: { delegation: string | null }[]): Map<string, string> {
  const spellings = new Map<string, string>();
  for (const delegation of new Set(athletes.map((athlete) => athlete.delegation))) {
    if (delegation && !spellings.has(foldText(delegation))) spellings.set(foldText(delegation), delegation);
  }
  return spellings;
}

/** A stored athlete keeps its name and bib, and a blank cell erases nothing. */
function planAthlete(row: SheetAthlete, stored: StoredAthlete | undefined): PlannedAthlete {
  if (!stored)
    return { ...row, id: randomUUID(), stored, addedSportIds: row.sportIds, hasChangedDetails: false };
  const { id, name, bib, delegation, classes } = stored;
  const details = {
    bib: bib ?? row.bib,
    delegation: row.delegation ?? delegation,
    classes: mergeClasses(classes, row.classes),
  };
  return {
    ...row,
    ...details,
    id,
    name,
    stored,
    addedSportIds: row.sportIds.filter((sportId) => !stored.sportIds.includes(sportId)),
    hasChangedDetails: !isDeepStrictEqual(details, { bib, delegation, classes }),
  };
}

/** The bib keys that the athlete does not hold yet. */
function listClaimedBibKeys({ bib, stored, addedSportIds }: PlannedAthlete): string[] {
  const sportIds = stored?.bib === null ? [...stored.sportIds, ...addedSportIds] : addedSportIds;
  return listSportBibKeys({ bib, sportIds });
}

async function listPlanErrors(
  athletes: PlannedAthlete[],
  storedAthletes: StoredAthlete[],
): Promise<EntryRowError[]> {
  const takenBibKeys = new Set(storedAthletes.flatMap(listSportBibKeys));
  const errors: EntryRowError[] = [];
  for await (const athlete of iterateInSlices(athletes)) {
    const { rowNumber, name, bib, classes, stored, hasChangedDetails, addedSportIds } = athlete;
    const claimedBibKeys = listClaimedBibKeys(athlete);
    if (stored && !stored.isControlled && (hasChangedDetails || addedSportIds.length > 0)) {
      errors.push(buildRowError(rowNumber, 'athlete_in_other_sport', { name }));
    } else if (bib && claimedBibKeys.some((key) => takenBibKeys.has(key))) {
      errors.push(buildRowError(rowNumber, 'bib_taken', { bib }));
    } else if (classes.length > MAX_CLASS_COUNT) {
      errors.push(buildRowError(rowNumber, 'too_many_classes', { limit: MAX_CLASS_COUNT }));
    }
    for (const key of claimedBibKeys) takenBibKeys.add(key);
  }
  return errors;
}

export async function planAthletes(
  rows: SheetAthlete[],
  storedAthletes: StoredAthlete[],
): Promise<{ athletes: PlannedAthlete[]; errors: EntryRowError[] }> {
  const { matches, errors } = await matchAthletes(rows, storedAthletes);
  const spellings = buildDelegationSpellings([...storedAthletes, ...rows]);
  const athletes = await mapInSlices(rows, (row) => {
    const delegation = spellings.get(foldText(row.delegation ?? '')) ?? null;
    return planAthlete({ ...row, delegation }, matches.get(row));
  });
  return { athletes, errors: [...errors, ...(await listPlanErrors(athletes, storedAthletes))] };
}
