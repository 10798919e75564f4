import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCompetition } from '@/hooks/competition/useCompetition';

export function ManifestClosed(): ReactElement {
  const { t } = useTranslation();
  const { id } = useCompetition();
  return (
    <EmptyState
      icon="flag"
      tone="muted"
      title={t('manifest.closed')}
      message={t('errors.closed')}
      action={{ label: t('sections.results'), href: `/competitions/${id}/results` }}
    />
  );
}
