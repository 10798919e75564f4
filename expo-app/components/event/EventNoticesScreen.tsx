import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { useEvent } from '@/hooks/event/useEvent';
import { useEventFeed } from '@/hooks/event/useEventFeed';
import { useJoinedSports } from '@/hooks/event/useJoinedSports';
import { useMarkNoticesSeen } from '@/hooks/notices/useUnreadNotices';
import { moveToFront } from '@/utils/arrays';
import { hasOlderNotices } from '@/utils/notices/recentNotices';
import { EventNoticeCard } from './EventNoticeCard';
import { ReservedSports } from './ReservedSports';

export function EventNoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const event = useEvent();
  const { joinedSports } = useJoinedSports();
  const [isFullListRequested, setIsFullListRequested] = useState(false);
  const recentQuery = useEventFeed();
  // The full list would crowd everything else out of the device's cache.
  const fullQuery = useEventFeed({
    params: {},
    enabled: isFullListRequested,
    meta: { isMemoryOnly: true },
    gcTime: 0,
  });
  const query = fullQuery.data ? fullQuery : recentQuery;
  useMarkNoticesSeen(query.data?.notices);

  const canLoadOlder = !fullQuery.data && hasOlderNotices(recentQuery.data?.notices ?? []);
  const header = joinedSports.length === 0 && (
    <RowGroup>
      <ListRow
        icon="bookmark-outline"
        title={t('event.chooseSports')}
        subtitle={t('event.chooseSportsMessage')}
        href={`/events/${event.id}/today`}
      />
    </RowGroup>
  );
  const footer = (
    <>
      {canLoadOlder && (
        <Button
          variant="secondary"
          label={t('notices.showOlder')}
          isLoading={fullQuery.isFetching}
          onPress={() => (isFullListRequested ? void fullQuery.refetch() : setIsFullListRequested(true))}
        />
      )}
      <ReservedSports sports={joinedSports} section="notices" />
    </>
  );
  return (
    <QueryView query={query} zone={event.zone}>
      {({ notices }) => (
        <List
          data={moveToFront(notices, ({ pinned }) => pinned)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <EventNoticeCard notice={item} />}
          header={header}
          footer={footer}
          empty={
            <EmptyState
              icon="megaphone"
              title={t('notices.emptyTitle')}
              message={t('notices.emptyMessage')}
            />
          }
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}
