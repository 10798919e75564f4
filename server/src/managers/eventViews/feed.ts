import type { EventFeed } from '@loadcall/shared/models/eventViews';
import { filterBySports } from '@loadcall/shared/schedule/sportFilter';
import { getEventNoticeVisibility, listNotices } from '../notices/notices';
import { listOpenSportIds, listProgramme, type EventViewRequest } from './programme';

export interface FeedSelection {
  sportIds: string[];
  /** Limits the notices to what a phone can store. */
  recent: boolean;
}

/** Viewers with equal keys get equal feeds. */
export function buildFeedKey(request: EventViewRequest, selection: FeedSelection): string {
  const { viewer, event } = request;
  const noticeVisibility = getEventNoticeVisibility(viewer, event, selection.sportIds);
  return JSON.stringify([
    'feed',
    event.id,
    selection,
    listOpenSportIds(request, 'schedule'),
    noticeVisibility,
  ]);
}

/** Activities in order of start, and notices newest first. */
export async function loadFeed(
  request: EventViewRequest,
  { sportIds, recent }: FeedSelection,
): Promise<EventFeed> {
  const { context, viewer, event } = request;
  const [programme, notices] = await Promise.all([
    listProgramme(request),
    listNotices(context.database, getEventNoticeVisibility(viewer, event, sportIds), { recent }),
  ]);
  return {
    activities: filterBySports(programme, sportIds),
    notices: notices.toSorted(
      (first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt),
    ),
  };
}
