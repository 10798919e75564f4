import type { Competition } from '@loadcall/shared/models/competition';
import type { Notice } from '@loadcall/shared/models/notice';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useSectionQuery } from '@/hooks/competition/useSectionQuery';
import { hasOlderNotices } from '@/utils/notices/recentNotices';
import { useRecentNotices } from './useNotices';

interface NoticeList {
  query: UseQueryResult<Notice[]>;
  canLoadOlder: boolean;
  isLoadingOlder: boolean;
  loadOlder: () => void;
}

/** The recent notices, and on request all of them. The full list is too large to persist. */
export function useNoticeList(competition: Competition): NoticeList {
  const [isFullListRequested, setIsFullListRequested] = useState(false);
  const recentQuery = useRecentNotices(competition);
  const fullQuery = useSectionQuery<Notice[]>(competition, 'notices', {
    enabled: isFullListRequested,
    meta: { isMemoryOnly: true },
    gcTime: 0,
  });
  return {
    query: fullQuery.data ? fullQuery : recentQuery,
    canLoadOlder: !fullQuery.data && hasOlderNotices(recentQuery.data ?? []),
    isLoadingOlder: fullQuery.isFetching,
    loadOlder: () => (isFullListRequested ? void fullQuery.refetch() : setIsFullListRequested(true)),
  };
}
