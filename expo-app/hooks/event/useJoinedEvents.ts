import type { MultiSportEvent } from '@loadcall/shared/models/event';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useJoinedCompetitionIds } from '@/hooks/competition/useJoinedCompetitions';
import { buildCompetitionQuery, buildEventQuery } from '@/services/api/records';
import { hasErrorCode } from '@/services/api/requestError';
import { useFollowStore } from '@/store/followStore';

interface JoinedEvents {
  /** The most recent start first. */
  events: MultiSportEvent[];
  /** The queries of records that are not cached and have not loaded. A deleted record is not among them. */
  unresolvedQueries: UseQueryResult<unknown>[];
}

/** The events that this device follows, or of which it has joined a sport. */
export function useJoinedEvents(): JoinedEvents {
  const follows = useFollowStore((state) => state.follows);
  const competitionQueries = useQueries({ queries: useJoinedCompetitionIds().map(buildCompetitionQuery) });
  const eventIds = new Set([
    ...follows.filter(({ kind }) => kind === 'event').map(({ id }) => id),
    ...competitionQueries.flatMap(({ data }) => data?.eventId ?? []),
  ]);
  const eventQueries = useQueries({ queries: [...eventIds].map(buildEventQuery) });
  return {
    events: eventQueries
      .flatMap(({ data }) => data ?? [])
      .sort((first, second) => Date.parse(second.startsAt) - Date.parse(first.startsAt)),
    unresolvedQueries: [...competitionQueries, ...eventQueries].filter(
      ({ data, error }) => !data && !hasErrorCode(error, 'not_found'),
    ),
  };
}
