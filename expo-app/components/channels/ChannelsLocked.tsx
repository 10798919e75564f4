import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { UndeliveredMessages } from './UndeliveredMessages';

export function ChannelsLocked(): ReactElement {
  const { t } = useTranslation();
  const unlockPath = `/competitions/${useCompetition().id}/unlock?section=channels`;
  return (
    <ScrollBody>
      <UndeliveredMessages />
      <EmptyState
        icon="chatbubbles"
        title={t('channels.lockedTitle')}
        message={t('channels.lockedMessage')}
        action={{ label: t('common.unlock'), icon: 'lock-open', href: unlockPath }}
      />
    </ScrollBody>
  );
}
