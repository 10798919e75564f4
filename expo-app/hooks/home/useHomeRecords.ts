import { findRole } from '@loadcall/shared/access/viewer';
import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { Competition } from '@loadcall/shared/models/competition';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import { getStatus, type TimeRange } from '@loadcall/shared/time/status';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useJoinedCompetitionIds } from '@/hooks/competition/useJoinedCompetitions';
import { useNow } from '@/hooks/time/useClock';
import { buildCompetitionQuery, buildEventQuery } from '@/services/api/records';
import { hasErrorCode } from '@/services/api/requestError';
import { useConnectionStore } from '@/store/connectionStore';
import { useFollowStore } from '@/store/followStore';
import { useViewerStore } from '@/store/viewerStore';

export interface HomeRecords {
  events: MultiSportEvent[];
  /** Every competition that the device follows, has unlocked or holds a role in. */
  competitions: Competition[];
  staffedCompetitions: Competition[];
  /** Those that are neither staffed nor a sport of one of `events`. */
  followedCompetitions: Competition[];
  isLoading: boolean;
  /** Why a record that is not cached could not be loaded. */
  error: Error | undefined;
  updatedAtMs: number;
  refreshRecords: () => Promise<unknown>;
}

function useJoinedEventIds(): string[] {
  const follows = useFollowStore((state) => state.follows);
  const participations = useViewerStore((viewer) => viewer.participations);
  const followedIds = follows.filter(({ kind }) => kind === 'event').map(({ id }) => id);
  return [...new Set([...followedIds, ...participations.flatMap(({ eventId }) => eventId ?? [])])];
}

/** Live and upcoming records by their start, then ended ones with the most recent first. */
function listByRelevance<Item extends TimeRange>(queries: UseQueryResult<Item>[], nowMs: number): Item[] {
  const records = queries
    .flatMap(({ data }) => (data ? [data] : []))
    .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
  const endedRecords = records.filter((record) => getStatus(record, nowMs) === 'ended');
  return [...records.filter((record) => !endedRecords.includes(record)), ...endedRecords.reverse()];
}

export function useHomeRecords(): HomeRecords {
  const viewer = useViewerStore();
  const nowMs = useNow(MINUTE_MS);
  const isFocused = useIsFocused();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const eventQueries = useQueries({ queries: useJoinedEventIds().map(buildEventQuery) });
  const competitionQueries = useQueries({ queries: useJoinedCompetitionIds().map(buildCompetitionQuery) });
  const queries = [...eventQueries, ...competitionQueries];

  function refreshRecords(): Promise<unknown> {
    return Promise.all(queries.map((query) => query.refetch({ cancelRefetch: false })));
  }

  // No other screen fetches an ended record, so this is how an extended end date arrives.
  const handleShown = useEffectEvent(refreshRecords);
  useEffect(() => {
    if (isFocused && isOnline) void handleShown();
  }, [isFocused, isOnline]);

  const events = listByRelevance(eventQueries, nowMs);
  const competitions = listByRelevance(competitionQueries, nowMs);
  const loadErrors = queries.flatMap(({ data, error }) => (data || !error ? [] : [error]));
  return {
    events,
    competitions,
    staffedCompetitions: competitions.filter(({ id }) => findRole(viewer, id)),
    followedCompetitions: competitions.filter(
      ({ id, eventId }) => !findRole(viewer, id) && !events.some((event) => event.id === eventId),
    ),
    isLoading: queries.some(({ isPending }) => isPending),
    error: loadErrors.find((error) => !hasErrorCode(error, 'not_found')),
    updatedAtMs: Math.max(...queries.map(({ dataUpdatedAt }) => dataUpdatedAt)),
    refreshRecords,
  };
}
