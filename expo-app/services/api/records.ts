import type { Competition } from '@loadcall/shared/models/competition';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import { getStatus, type TimeRange } from '@loadcall/shared/time/status';
import type { UseQueryOptions } from '@tanstack/react-query';
import { handleCompetitionChange } from '@/services/access/rights';
import { getServerNow } from '@/store/clockStore';
import { api } from './httpClient';
import { buildQueryKey, queryClient } from './queryClient';

const RECORD_STALE_TIME_MS = 30_000;

/** An ended record is not fetched when a screen opens. Home refreshes it, in case it was extended. */
function getStaleTime(record: TimeRange | undefined): number {
  return record && getStatus(record, getServerNow()) === 'ended' ? Infinity : RECORD_STALE_TIME_MS;
}

/** Caches a record that arrived in any response, so that its screens open without a request. */
export function cacheCompetition(competition: Competition): Competition {
  const queryKey = buildQueryKey(`/competitions/${competition.id}`);
  const previous = queryClient.getQueryData<Competition>(queryKey);
  queryClient.setQueryData(queryKey, competition);
  if (previous) handleCompetitionChange(competition, previous);
  return competition;
}

export function buildCompetitionQuery(competitionId: string): UseQueryOptions<Competition> {
  const path = `/competitions/${competitionId}`;
  return {
    queryKey: buildQueryKey(path),
    queryFn: async () => cacheCompetition(await api.get<Competition>(path)),
    staleTime: (query) => getStaleTime(query.state.data),
  };
}

export function buildEventQuery(eventId: string): UseQueryOptions<MultiSportEvent> {
  const path = `/events/${eventId}`;
  return {
    queryKey: buildQueryKey(path),
    async queryFn() {
      const event = await api.get<MultiSportEvent>(path);
      event.sports.forEach(cacheCompetition);
      return event;
    },
    staleTime: (query) => getStaleTime(query.state.data),
  };
}
