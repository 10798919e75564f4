import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsOrganiser } from '@/hooks/access/useRole';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { getJudgingListHref } from '@/utils/results/links';

export function NoResults(): ReactElement {
  const { t } = useTranslation();
  const { id } = useCompetition();
  const isOrganiser = useIsOrganiser(id);
  const action = isOrganiser
    ? { label: t('judging.title'), href: getJudgingListHref(id) }
    : { label: t('sections.schedule'), href: `/competitions/${id}/schedule`, variant: 'secondary' as const };
  return (
    <EmptyState
      icon="podium-outline"
      title={t('results.emptyTitle')}
      message={t('results.emptyMessage')}
      action={action}
    />
  );
}
