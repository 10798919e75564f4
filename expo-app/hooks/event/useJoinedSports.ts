import { listJoinedSports } from '@loadcall/shared/event/joinedSports';
import type { Activity } from '@loadcall/shared/models/activity';
import type { Competition } from '@loadcall/shared/models/competition';
import { findClashes, type Clashes } from '@loadcall/shared/schedule/clashes';
import { useMemo } from 'react';
import { useFollowStore } from '@/store/followStore';
import { useViewerStore } from '@/store/viewerStore';
import { useEvent } from './useEvent';

interface JoinedSports {
  joinedSports: Competition[];
  joinedIds: string[];
}

/** The sports of the current event that this device follows, has unlocked or holds a role in. */
export function useJoinedSports(): JoinedSports {
  const { sports } = useEvent();
  const viewer = useViewerStore();
  const follows = useFollowStore((state) => state.follows);
  return useMemo(() => {
    const followedIds = follows.map(({ id }) => id);
    const joinedSports = listJoinedSports(sports, viewer, followedIds);
    return { joinedSports, joinedIds: joinedSports.map(({ id }) => id) };
  }, [sports, viewer, follows]);
}

export function useClashes(activities: Activity[] | undefined): Clashes {
  const { joinedIds } = useJoinedSports();
  return useMemo(() => findClashes(activities ?? [], joinedIds), [activities, joinedIds]);
}
