import type { OrganiseSummary } from '@loadcall/shared/models/organise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';

export function WaitingList({
  competitionId,
  summary,
}: {
  competitionId: string;
  summary: OrganiseSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { unansweredThreadCount, pendingPhotoCount, unconfirmedNoticeCount } = summary;
  const path = `/competitions/${competitionId}/organise`;
  return (
    <Section label={t('organise.waiting')}>
      <RowGroup>
        {unansweredThreadCount > 0 && (
          <ListRow
            icon="chatbubbles"
            tone="warning"
            title={t('organise.messagesWaiting', { count: unansweredThreadCount })}
            href={`${path}/inbox`}
          />
        )}
        {pendingPhotoCount > 0 && (
          <ListRow
            icon="images"
            tone="warning"
            title={t('organise.photosWaiting', { count: pendingPhotoCount })}
            href={`${path}/review`}
          />
        )}
        {unconfirmedNoticeCount > 0 && (
          <ListRow
            icon="alert-circle"
            tone="warning"
            title={t('organise.noticesWaiting', { count: unconfirmedNoticeCount })}
            href={`${path}/confirmations`}
          />
        )}
        {unansweredThreadCount + pendingPhotoCount + unconfirmedNoticeCount === 0 && (
          <ListRow icon="checkmark-done" tone="success" title={t('organise.nothingWaiting')} />
        )}
      </RowGroup>
    </Section>
  );
}
