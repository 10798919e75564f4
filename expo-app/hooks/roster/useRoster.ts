import type { Competition } from '@loadcall/shared/models/competition';
import type { Athlete, EventAthletes, Team } from '@loadcall/shared/models/roster';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useSectionQuery } from '@/hooks/competition/useSectionQuery';

export function useTeams(competition: Competition): UseQueryResult<Team[]> {
  return useSectionQuery<Team[]>(competition, 'teams');
}

export function useAthletes(competition: Competition): UseQueryResult<Athlete[]> {
  return useSectionQuery<Athlete[]>(competition, 'teams', { subpath: 'athletes' });
}

/** For organisers. Makes no request for a competition outside an event. */
export function useEventAthletes(competition: Competition): EventAthletes {
  const { data } = useSectionQuery<EventAthletes>(competition, 'teams', {
    subpath: 'event-athletes',
    enabled: competition.eventId !== null,
  });
  return data ?? { candidates: [], readOnlyAthleteIds: [] };
}

/** A write to the roster, which every section that shows names depends on. */
export function useRosterMutation<Result, Input = void>(
  competition: Competition,
  options: Parameters<typeof useServerMutation<Result, Input>>[0],
): UseMutationResult<Result, Error, Input> {
  return useServerMutation({ changedPaths: [`/competitions/${competition.id}`], ...options });
}
