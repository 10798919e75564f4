import { findParticipation } from '@loadcall/shared/access/viewer';
import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { Competition } from '@loadcall/shared/models/competition';
import type { Notice } from '@loadcall/shared/models/notice';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { getStatus } from '@loadcall/shared/time/status';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useTopics } from '@/hooks/api/useRealtime';
import { useSectionAccess, useSectionQuery } from '@/hooks/competition/useSectionQuery';
import { useNow } from '@/hooks/time/useClock';
import { buildQueryOptions, refreshPath } from '@/services/api/queryClient';
import { useViewerStore } from '@/store/viewerStore';
import { useUnconfirmedNotices } from './useNoticeConfirmations';
import { useUnreadCount } from './useUnreadNotices';

const RECENT_PARAMS = { recent: true };

/** The pinned and newest notices, which are few enough to be kept on the device. */
export function useRecentNotices(competition: Competition, enabled = true): UseQueryResult<Notice[]> {
  return useSectionQuery<Notice[]>(competition, 'notices', { params: RECENT_PARAMS, enabled });
}

/** After the competition's end it counts the cached notices and makes no request. */
export function useUnreadNoticeCount(competition: Competition): number {
  const { isLocked, topic } = useSectionAccess(competition, 'notices');
  const { data: notices } = useRecentNotices(competition, topic !== null);
  return useUnreadCount(isLocked ? undefined : notices);
}

/** A notice of the whole event is in the list of each sport. */
function mergeNoticeLists(queries: UseQueryResult<Notice[]>[]): Notice[] {
  const notices = queries.flatMap(({ data }) => data ?? []);
  return [...new Map(notices.map((notice) => [notice.id, notice])).values()];
}

/** Counts over those of `competitions` that the device has unlocked and that have not ended. */
export function useToConfirmCount(competitions: Competition[]): number {
  const viewer = useViewerStore();
  const nowMs = useNow(MINUTE_MS);
  const sources = competitions
    .filter(
      (competition) => findParticipation(viewer, competition.id) && getStatus(competition, nowMs) !== 'ended',
    )
    .map(({ id }) => ({ topic: buildTopic('notices', id), path: `/competitions/${id}/notices` }));
  useTopics(
    sources.map(({ topic }) => topic),
    (changedTopic) =>
      sources.filter(({ topic }) => topic === changedTopic).forEach(({ path }) => void refreshPath(path)),
  );
  const queries = sources.map(({ path }) => buildQueryOptions<Notice[]>(path, RECENT_PARAMS));
  return useUnconfirmedNotices(useQueries({ queries, combine: mergeNoticeLists })).length;
}
