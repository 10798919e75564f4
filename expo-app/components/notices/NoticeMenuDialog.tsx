import type { Notice } from '@loadcall/shared/models/notice';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { api } from '@/services/api/httpClient';
import { confirmAction } from '@/store/confirmStore';
import { buildNoticesPath } from './noticePaths';

export function NoticeMenuDialog({ notice, onClose }: { notice: Notice; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const competitionPath = `/competitions/${useCompetition().id}`;
  const noticePath = `${buildNoticesPath(notice)}/${notice.id}`;
  const mutationOptions = { changedPaths: [`${competitionPath}/notices`], onSuccess: onClose };
  const pinMutation = useServerMutation({
    mutationFn: () => api.patch(noticePath, { pinned: !notice.pinned }),
    ...mutationOptions,
  });
  const withdrawMutation = useServerMutation({
    mutationFn: () => api.delete(noticePath),
    ...mutationOptions,
  });

  function openScreen(screenName: 'notice' | 'confirmations'): void {
    onClose();
    router.push(`${competitionPath}/organise/${screenName}?noticeId=${notice.id}`);
  }

  async function withdrawNotice(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('notices.withdrawTitle'),
      message: t('notices.withdrawMessage'),
      confirmLabel: t('notices.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) withdrawMutation.mutate();
  }

  return (
    <Dialog title={notice.title} onClose={onClose}>
      <RowGroup>
        <ListRow icon="create" tone="info" title={t('notices.amend')} onPress={() => openScreen('notice')} />
        {notice.priority && (
          <ListRow
            icon="checkmark-done"
            tone="success"
            title={t('confirmations.missing')}
            onPress={() => openScreen('confirmations')}
          />
        )}
        {notice.priority && (
          <ListRow
            icon="pin"
            tone="warning"
            title={notice.pinned ? t('notices.unpin') : t('notices.pin')}
            onPress={() => pinMutation.mutate()}
          />
        )}
        <ListRow icon="trash" tone="danger" title={t('notices.withdraw')} onPress={withdrawNotice} />
      </RowGroup>
    </Dialog>
  );
}
