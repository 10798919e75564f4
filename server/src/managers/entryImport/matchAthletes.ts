import type { EntryRowError } from '@loadcall/shared/models/entryImport';
import { getBibKey } from '@loadcall/shared/roster/rosterKeys';
import { foldText } from '@loadcall/shared/text/normalize';
import { buildRowError } from './entryRowErrors';
import type { SheetAthlete } from './entryRows';
import { areCompatible, getSportTeamKey } from './mergeRows';
import type { StoredAthlete } from './storedRoster';

type Identity = Pick<SheetAthlete, 'name' | 'bib' | 'delegation' | 'sportIds' | 'teams'>;

/** A row and a stored athlete match when they have a key in common and `accepts` holds. */
interface MatchRule {
  listKeys: (identity: Identity) => string[];
  accepts: (row: SheetAthlete, stored: StoredAthlete) => boolean;
}

export function listSportBibKeys({ bib, sportIds }: Pick<Identity, 'bib' | 'sportIds'>): string[] {
  return bib ? sportIds.map((sportId) => `${sportId}\n${getBibKey(bib)}`) : [];
}

function prefixWithName({ name }: Identity, keys: string[]): string[] {
  return keys.map((key) => `${foldText(name)}\n${key}`);
}

function hasCompatibleDetails(row: SheetAthlete, stored: StoredAthlete): boolean {
  const hasOtherBib = row.bib && stored.bib && getBibKey(row.bib) !== getBibKey(stored.bib);
  return !hasOtherBib && areCompatible(row.delegation, stored.delegation);
}

/** From the strongest evidence to the weakest. */
const MATCH_RULES: MatchRule[] = [
  // The same bib in the same sport. Matching an anonymised athlete keeps an old sheet from restoring the name.
  {
    listKeys: listSportBibKeys,
    accepts: (row, stored) => stored.anonymised || foldText(row.name) === foldText(stored.name),
  },
  // The same name in the same team.
  {
    listKeys: (identity) => prefixWithName(identity, identity.teams.map(getSportTeamKey)),
    accepts: hasCompatibleDetails,
  },
  // The same name and delegation in the same sport.
  {
    listKeys: (identity) => prefixWithName(identity, identity.sportIds),
    accepts: (row, stored) =>
      hasCompatibleDetails(row, stored) &&
      foldText(row.delegation ?? '') === foldText(stored.delegation ?? ''),
  },
  // The same name in the same sport.
  { listKeys: (identity) => prefixWithName(identity, identity.sportIds), accepts: hasCompatibleDetails },
  // The same name, and the same bib or delegation, in another sport.
  {
    listKeys: (identity) =>
      prefixWithName(
        identity,
        [getBibKey(identity.bib ?? ''), foldText(identity.delegation ?? '')].filter(Boolean),
      ),
    accepts: (row, stored) => stored.isControlled && hasCompatibleDetails(row, stored),
  },
];

function indexByKey(athletes: Iterable<StoredAthlete>, rule: MatchRule): Map<string, StoredAthlete[]> {
  const athletesByKey = new Map<string, StoredAthlete[]>();
  for (const athlete of athletes) {
    for (const key of rule.listKeys(athlete)) {
      const group = athletesByKey.get(key) ?? [];
      group.push(athlete);
      athletesByKey.set(key, group);
    }
  }
  return athletesByKey;
}

/** Pairs rows with stored athletes, one to one. A row without a match is a new athlete. */
export function matchAthletes(
  rows: SheetAthlete[],
  storedAthletes: StoredAthlete[],
): { matches: Map<SheetAthlete, StoredAthlete>; errors: EntryRowError[] } {
  const matches = new Map<SheetAthlete, StoredAthlete>();
  const errors: EntryRowError[] = [];
  const unmatchedRows = new Set(rows);
  const unmatchedAthletes = new Set(storedAthletes);
  for (const rule of MATCH_RULES) {
    if (unmatchedRows.size === 0 || unmatchedAthletes.size === 0) break;
    const athletesByKey = indexByKey(unmatchedAthletes, rule);
    for (const row of unmatchedRows) {
      const candidates = new Set(rule.listKeys(row).flatMap((key) => athletesByKey.get(key) ?? []));
      const [match, otherMatch] = [...candidates].filter(
        (athlete) => unmatchedAthletes.has(athlete) && rule.accepts(row, athlete),
      );
      if (!match) continue;
      unmatchedRows.delete(row);
      if (otherMatch) {
        errors.push(buildRowError(row.rowNumber, 'ambiguous_name', { name: row.name }));
      } else {
        matches.set(row, match);
        unmatchedAthletes.delete(match);
      }
    }
  }
  return { matches, errors };
}
