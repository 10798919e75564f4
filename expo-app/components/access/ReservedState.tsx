import type { Section } from '@loadcall/shared/constants/competition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCompetition } from '@/hooks/competition/useCompetition';

export function ReservedState({ section }: { section: Section }): ReactElement {
  const { t } = useTranslation();
  const { id } = useCompetition();
  return (
    <EmptyState
      icon="lock-closed"
      title={t('errors.reserved')}
      message={t('hub.lockedMessage')}
      action={{ label: t('common.unlock'), href: `/competitions/${id}/unlock?section=${section}` }}
    />
  );
}
