import { isSameDelegation, listMedals } from '@loadcall/shared/event/medals';
import type {
  DelegationDetails,
  DelegationEntrant,
  DisciplineRank,
} from '@loadcall/shared/models/eventViews';
import type { ScoreSheet } from '@loadcall/shared/models/results';
import { listMedalClasses } from '@loadcall/shared/scoring/classes';
import { computeStandings } from '@loadcall/shared/scoring/standings';
import { requireFound } from '../../errors';
import { maskSheet } from '../results/identities';
import { listResultTags } from '../results/resultReads';
import { loadScoreSheets } from '../results/scoreSheets';
import { buildResultKey, getResultVisibility, listEventSummaries } from './eventResults';
import { getMedalTable } from './medalTable';
import type { EventViewRequest } from './programme';

/** Returns a lookup of an entrant's ranks in the standings of `sheet` that award medals. */
function createRankLookup(sheet: ScoreSheet): (entrantId: string) => DisciplineRank[] {
  const { id, name } = sheet.discipline;
  const rankings = listMedalClasses(sheet).map((className) => ({
    className,
    ranksById: new Map(
      computeStandings(sheet, className).rows.map(({ entrant, rank }) => [entrant.id, rank]),
    ),
  }));
  return (entrantId) => {
    const ranks = rankings
      .filter(({ ranksById }) => ranksById.has(entrantId))
      .map(({ className, ranksById }) => ({ id, name, className, rank: ranksById.get(entrantId) ?? null }));
    return ranks.length > 0 ? ranks : [{ id, name, className: null, rank: null }];
  };
}

/** One item for each team or athlete in each sport. */
function collectEntrants(sheets: ScoreSheet[]): DelegationEntrant[] {
  const entrantsByKey = new Map<string, DelegationEntrant>();
  for (const sheet of sheets) {
    const sportId = sheet.discipline.competitionId;
    const listRanks = createRankLookup(sheet);
    for (const { id, name, bib, delegation } of sheet.entrants) {
      const key = `${sportId}:${id}`;
      const entrant = entrantsByKey.get(key) ?? { id, name, bib, delegation, sportId, disciplines: [] };
      entrant.disciplines.push(...listRanks(id));
      entrantsByKey.set(key, entrant);
    }
  }
  return [...entrantsByKey.values()];
}

function listEventEntrants(request: EventViewRequest): Promise<DelegationEntrant[]> {
  const { cache, database } = request.context;
  const { sportIds, maskedSportIds } = getResultVisibility(request);
  return cache.getOrLoad(buildResultKey('entrants', request), sportIds.flatMap(listResultTags), async () => {
    const sheets = await database.readSnapshot((snapshot) => loadScoreSheets(snapshot, sportIds));
    return collectEntrants(
      sheets.map((sheet) =>
        maskedSportIds.includes(sheet.discipline.competitionId) ? maskSheet(sheet) : sheet,
      ),
    );
  });
}

export async function loadDelegation(request: EventViewRequest, name: string): Promise<DelegationDetails> {
  const { rows } = await getMedalTable(request);
  const row = requireFound(
    rows.find(({ delegation }) => isSameDelegation(delegation, name)),
    'Delegation',
  );
  const [summaries, entrants] = await Promise.all([listEventSummaries(request), listEventEntrants(request)]);
  return {
    ...row,
    medals: listMedals(summaries).filter(({ entrant }) => isSameDelegation(entrant.delegation, name)),
    entrants: entrants.filter(({ delegation }) => isSameDelegation(delegation, name)),
  };
}
