import type { Notice } from '@loadcall/shared/models/notice';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { QueryView } from '@/components/ui/QueryView';
import { useIsEventOrganiser, useIsOrganiser } from '@/hooks/access/useRole';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useNoticeList } from '@/hooks/notices/useNoticeList';
import { useMarkNoticesSeen } from '@/hooks/notices/useUnreadNotices';
import { NoticeCard } from './NoticeCard';
import { NoticeMenuDialog } from './NoticeMenuDialog';
import { PriorityAnnouncement } from './PriorityAnnouncement';

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const isOrganiser = useIsOrganiser(competition.id);
  const isEventOrganiser = useIsEventOrganiser(competition);
  const { query, canLoadOlder, isLoadingOlder, loadOlder } = useNoticeList(competition);
  const [menuNotice, setMenuNotice] = useState<Notice | null>(null);
  useMarkNoticesSeen(query.data);
  const newNoticeAction = {
    label: t('notices.new'),
    icon: 'add',
    href: `/competitions/${competition.id}/organise/notice`,
  } as const;

  function renderNotice({ item: notice }: { item: Notice }): ReactElement {
    const canManage = notice.eventId ? isEventOrganiser : isOrganiser;
    const menuLabel = t('notices.options', { name: notice.title });
    return (
      <NoticeCard
        notice={notice}
        zone={competition.zone}
        tag={notice.eventId && <Chip label={t('notices.wholeEvent')} />}
        menuButton={
          canManage && (
            <IconButton icon="ellipsis-horizontal" label={menuLabel} onPress={() => setMenuNotice(notice)} />
          )
        }
      />
    );
  }

  return (
    <>
      <QueryView
        query={query}
        isEmpty={(notices) => notices.length === 0}
        empty={
          <EmptyState
            icon="megaphone"
            title={t('notices.emptyTitle')}
            message={t('notices.emptyMessage')}
            action={isOrganiser ? newNoticeAction : undefined}
          />
        }
      >
        {(notices) => (
          <List
            data={notices}
            keyExtractor={({ id }) => id}
            renderItem={renderNotice}
            onRefresh={query.refetch}
            header={isOrganiser && <Button {...newNoticeAction} className="md:self-end" />}
            footer={
              canLoadOlder && (
                <Button
                  variant="secondary"
                  label={t('notices.showOlder')}
                  isLoading={isLoadingOlder}
                  onPress={loadOlder}
                />
              )
            }
          />
        )}
      </QueryView>
      <PriorityAnnouncement notices={query.data ?? []} />
      {menuNotice && <NoticeMenuDialog notice={menuNotice} onClose={() => setMenuNotice(null)} />}
    </>
  );
}
