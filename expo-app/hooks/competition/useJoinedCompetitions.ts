import type { Competition } from '@loadcall/shared/models/competition';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { buildCompetitionQuery } from '@/services/api/records';
import { useFollowStore } from '@/store/followStore';
import { useViewerStore } from '@/store/viewerStore';

/** The competitions that this device follows, has unlocked or holds a role in. */
export function useJoinedCompetitionIds(): string[] {
  const follows = useFollowStore((state) => state.follows);
  const { account, participations } = useViewerStore();
  return useMemo(() => {
    const followedIds = follows.filter(({ kind }) => kind === 'competition').map(({ id }) => id);
    const unlockedIds = participations.flatMap(({ competitionIds }) => competitionIds);
    const staffedIds = account?.roles.map(({ competitionId }) => competitionId) ?? [];
    return [...new Set([...followedIds, ...unlockedIds, ...staffedIds])];
  }, [follows, account, participations]);
}

function listLoadedCompetitions(queries: UseQueryResult<Competition>[]): Competition[] {
  return queries.flatMap(({ data }) => data ?? []);
}

/** The loaded records of `useJoinedCompetitionIds`. */
export function useJoinedCompetitions(): Competition[] {
  const queries = useJoinedCompetitionIds().map(buildCompetitionQuery);
  return useQueries({ queries, combine: listLoadedCompetitions });
}
