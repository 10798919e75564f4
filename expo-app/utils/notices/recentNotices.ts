import {
  RECENT_PINNED_NOTICE_COUNT,
  RECENT_UNPINNED_NOTICE_COUNT,
} from '@loadcall/shared/constants/messaging';
import type { Notice } from '@loadcall/shared/models/notice';

/** Whether the server may have left older notices out of `recentNotices`. */
export function hasOlderNotices(recentNotices: Notice[]): boolean {
  const pinnedCount = recentNotices.filter(({ pinned }) => pinned).length;
  return (
    pinnedCount >= RECENT_PINNED_NOTICE_COUNT ||
    recentNotices.length - pinnedCount >= RECENT_UNPINNED_NOTICE_COUNT
  );
}
