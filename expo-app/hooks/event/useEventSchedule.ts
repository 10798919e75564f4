import type { Activity } from '@loadcall/shared/models/activity';
import type { Competition } from '@loadcall/shared/models/competition';
import type { Clashes } from '@loadcall/shared/schedule/clashes';
import { filterBySports } from '@loadcall/shared/schedule/sportFilter';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useEvent } from './useEvent';
import { useEventFeed } from './useEventFeed';
import { useEventView } from './useEventView';
import { useClashes, useJoinedSports } from './useJoinedSports';

export const JOINED_SPORTS_FILTER = 'joined';
export const ALL_SPORTS_FILTER = 'all';

interface SportSelection {
  /** One of the two constants, or a sport's id. */
  filter: string;
  /** Joined sports first. */
  sports: Competition[];
}

interface EventSchedule extends SportSelection {
  query: UseQueryResult<unknown>;
  activities: Activity[] | undefined;
  clashes: Clashes;
}

function selectSports(
  filter: string | undefined,
  sports: Competition[],
  joinedSports: Competition[],
): SportSelection {
  const sport = sports.find(({ id }) => id === filter);
  if (sport) return { filter: sport.id, sports: [sport] };
  if (filter === ALL_SPORTS_FILTER || joinedSports.length === 0) {
    return { filter: ALL_SPORTS_FILTER, sports: [...new Set([...joinedSports, ...sports])] };
  }
  return { filter: JOINED_SPORTS_FILTER, sports: joinedSports };
}

/** The activities for the `sport` parameter of the URL. The whole programme is loaded only when the feed lacks them. */
export function useEventSchedule(): EventSchedule {
  const { sport: filter } = useLocalSearchParams<{ sport?: string }>();
  const { sports } = useEvent();
  const { joinedSports } = useJoinedSports();
  const selection = useMemo(() => selectSports(filter, sports, joinedSports), [filter, sports, joinedSports]);
  const needsProgramme = selection.sports.some((sport) => !joinedSports.includes(sport));
  const feedQuery = useEventFeed();
  const programmeQuery = useEventView<Activity[]>('programme', { enabled: needsProgramme });
  const loadedActivities = needsProgramme ? programmeQuery.data : feedQuery.data?.activities;
  const activities = useMemo(() => {
    const sportIds = selection.sports.map(({ id }) => id);
    return loadedActivities && filterBySports(loadedActivities, sportIds);
  }, [loadedActivities, selection]);
  const clashes = useClashes(loadedActivities);
  return { ...selection, query: needsProgramme ? programmeQuery : feedQuery, activities, clashes };
}
