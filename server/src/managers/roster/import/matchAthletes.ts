import type { EntryRowError } from '@loadcall/shared/models/entryImport';
import { getBibKey } from '@loadcall/shared/roster/rosterKeys';
import { foldText } from '@loadcall/shared/text/normalize';
import { iterateInSlices } from '../../../services/iterateInSlices';
import { buildRowError } from './entryRowErrors';
import type { SheetAthlete } from './entryRows';
import { getSportTeamKey } from './mergeRows';
import type { StoredAthlete } from './storedRoster';

type Identity = Pick<SheetAthlete, 'name' | 'bib' | 'delegation' | 'sportIds' | 'teams'>;

/** A row and a stored athlete match when they have a key in common, which keeps matching linear. */
interface MatchRule {
  listRowKeys: (row: SheetAthlete) => string[];
  listStoredKeys: (athlete: StoredAthlete) => string[];
}

// Upper case, so that no folded text equals it.
const ANY_VALUE = 'ANY';

export function listSportBibKeys({ bib, sportIds }: Pick<Identity, 'bib' | 'sportIds'>): string[] {
  return bib ? sportIds.map((sportId) => `${sportId}\n${getBibKey(bib)}`) : [];
}

/** Every key that consists of one item of each list. */
function combineKeys(...lists: string[][]): string[] {
  return lists.reduce((keys, items) => keys.flatMap((key) => items.map((item) => `${key}\n${item}`)));
}

/** The bib and the delegation, each empty when it is not given. */
function listDetails({ bib, delegation }: Identity): string[] {
  return [getBibKey(bib ?? ''), foldText(delegation ?? '')];
}

/** The same sport, bib and name. An anonymised athlete matches any name, so an old sheet cannot restore it. */
const BIB_RULE: MatchRule = {
  listRowKeys: (row) => combineKeys(listSportBibKeys(row), [foldText(row.name), ANY_VALUE]),
  listStoredKeys: (athlete) =>
    combineKeys(listSportBibKeys(athlete), [athlete.anonymised ? ANY_VALUE : foldText(athlete.name)]),
};

/** The same name in a common scope, with each detail either equal or empty on one side. */
function buildNameRule(listScopes: (identity: Identity) => string[]): MatchRule {
  function listKeys(identity: Identity, listAlternatives: (detail: string) => string[]): string[] {
    return combineKeys(
      listScopes(identity),
      [foldText(identity.name)],
      ...listDetails(identity).map(listAlternatives),
    );
  }
  return {
    listRowKeys: (row) => listKeys(row, (detail) => (detail ? [detail, ''] : [ANY_VALUE])),
    listStoredKeys: (athlete) => listKeys(athlete, (detail) => [detail, ANY_VALUE]),
  };
}

const TEAM_RULE = buildNameRule(({ teams }) => teams.map(getSportTeamKey));
const DELEGATION_RULE = buildNameRule(({ sportIds, delegation }) =>
  combineKeys(sportIds, [foldText(delegation ?? '')]),
);
const SPORT_RULE = buildNameRule(({ sportIds }) => sportIds);
const DETAIL_RULE = buildNameRule((identity) => listDetails(identity).filter(Boolean));
const OTHER_SPORT_RULE: MatchRule = {
  ...DETAIL_RULE,
  listStoredKeys: (athlete) => (athlete.isControlled ? DETAIL_RULE.listStoredKeys(athlete) : []),
};

/** From the strongest evidence to the weakest. */
const MATCH_RULES = [BIB_RULE, TEAM_RULE, DELEGATION_RULE, SPORT_RULE, OTHER_SPORT_RULE];

async function indexByKey(
  athletes: Iterable<StoredAthlete>,
  rule: MatchRule,
): Promise<Map<string, Set<StoredAthlete>>> {
  const athletesByKey = new Map<string, Set<StoredAthlete>>();
  for await (const athlete of iterateInSlices(athletes)) {
    for (const key of rule.listStoredKeys(athlete)) {
      athletesByKey.set(key, (athletesByKey.get(key) ?? new Set<StoredAthlete>()).add(athlete));
    }
  }
  return athletesByKey;
}

/** Stops at two athletes, which already makes the row ambiguous. */
function findCandidates(athletesByKey: Map<string, Set<StoredAthlete>>, keys: string[]): Set<StoredAthlete> {
  const candidates = new Set<StoredAthlete>();
  for (const key of keys) {
    for (const athlete of athletesByKey.get(key) ?? []) {
      candidates.add(athlete);
      if (candidates.size === 2) return candidates;
    }
  }
  return candidates;
}

/** Pairs rows with stored athletes, one to one. A row without a match is a new athlete. */
export async function matchAthletes(
  rows: SheetAthlete[],
  storedAthletes: StoredAthlete[],
): Promise<{ matches: Map<SheetAthlete, StoredAthlete>; errors: EntryRowError[] }> {
  const matches = new Map<SheetAthlete, StoredAthlete>();
  const errors: EntryRowError[] = [];
  const unmatchedRows = new Set(rows);
  const unmatchedAthletes = new Set(storedAthletes);
  for (const rule of MATCH_RULES) {
    if (unmatchedRows.size === 0 || unmatchedAthletes.size === 0) break;
    const athletesByKey = await indexByKey(unmatchedAthletes, rule);
    for await (const row of iterateInSlices(unmatchedRows)) {
      const [match, otherMatch] = findCandidates(athletesByKey, rule.listRowKeys(row));
      if (!match) continue;
      unmatchedRows.delete(row);
      if (otherMatch) {
        errors.push(buildRowError(row.rowNumber, 'ambiguous_name', { name: row.name }));
        continue;
      }
      matches.set(row, match);
      unmatchedAthletes.delete(match);
      for (const key of rule.listStoredKeys(match)) athletesByKey.get(key)?.delete(match);
    }
  }
  return { matches, errors };
}
