import type { Activity } from '@loadcall/shared/models/activity';
import type { Competition } from '@loadcall/shared/models/competition';
import type { UseQueryResult } from '@tanstack/react-query';
import { useSectionQuery } from '@/hooks/competition/useSectionQuery';

export function useActivities(competition: Competition): UseQueryResult<Activity[]> {
  return useSectionQuery<Activity[]>(competition, 'schedule', { subpath: 'activities' });
}
