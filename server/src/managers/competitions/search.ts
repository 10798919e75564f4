import type { SearchResults } from '@loadcall/shared/models/event';
import { matchesQuery } from '@loadcall/shared/text/normalize';
import type { Status } from '@loadcall/shared/time/status';
import type { ServerContext } from '../../context';
import { addCompetitionStatus, queryCompetitions } from './competitions';
import { addEventStatus, queryEvents } from './events';

export const SEARCH_TAG = 'search';

const MAX_RESULT_COUNT = 100;
const STATUS_ORDER: Status[] = ['live', 'upcoming', 'ended'];

// An event is unlisted when all of its sports are.
const LISTED_EVENT_CONDITION =
  '(SELECT coalesce(bool_or(listed), true) FROM competitions WHERE event_id = events.id)';

interface Searchable {
  status: Status;
  startsAt: string;
}

/** Live first, then upcoming by start, then ended with the most recent first. */
function compareRelevance(first: Searchable, second: Searchable): number {
  if (first.status !== second.status)
    return STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status);
  const startOrder = first.startsAt.localeCompare(second.startsAt);
  return first.status === 'ended' ? -startOrder : startOrder;
}

function selectMatches<Item extends Searchable>(
  items: Item[],
  query: string,
  listFields: (item: Item) => (string | null)[],
): Item[] {
  return items
    .filter((item) => (query === '' ? item.status !== 'ended' : matchesQuery(query, listFields(item))))
    .sort(compareRelevance)
    .slice(0, MAX_RESULT_COUNT);
}

export async function searchCatalog(context: ServerContext, query: string): Promise<SearchResults> {
  const catalog = await context.cache.getOrLoad(SEARCH_TAG, [SEARCH_TAG], async () => ({
    competitions: await queryCompetitions(context.database, 'listed'),
    events: await queryEvents(context.database, LISTED_EVENT_CONDITION),
  }));
  const now = context.clock.now();
  const competitions = catalog.competitions.map((competition) => addCompetitionStatus(competition, now));
  const events = catalog.events.map((event) =>
    addEventStatus({ ...event, sports: event.sports.filter(({ listed }) => listed) }, now),
  );
  return {
    competitions: selectMatches(competitions, query, (item) => [
      item.name,
      item.venueName,
      item.discipline,
      item.eventName,
    ]),
    events: selectMatches(events, query, (item) => [
      item.name,
      ...item.sports.flatMap((sport) => [sport.name, sport.venueName]),
    ]),
  };
}
