import type { Notice } from '@loadcall/shared/models/notice';
import { useState, type ReactElement } from 'react';
import { useUnconfirmedNotices } from '@/hooks/notices/useNoticeConfirmations';
import { EventNoticeCard } from './EventNoticeCard';

/** A confirmed notice stays until the screen closes. Otherwise the next one would move under the finger. */
export function NoticesToConfirm({ notices }: { notices: Notice[] }): ReactElement[] {
  const [shownIds, setShownIds] = useState<string[]>([]);
  const newIds = useUnconfirmedNotices(notices)
    .map(({ id }) => id)
    .filter((id) => !shownIds.includes(id));
  if (newIds.length > 0) setShownIds([...shownIds, ...newIds]);
  return notices
    .filter(({ id }) => shownIds.includes(id))
    .map((notice) => <EventNoticeCard key={notice.id} notice={notice} />);
}
