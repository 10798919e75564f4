import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReservedState } from '@/components/access/ReservedState';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useSectionAccess } from '@/hooks/competition/useSectionQuery';

/** For a link to a document or photo that is reserved or gone. */
export function UnavailableState({ section }: { section: 'documents' | 'photos' }): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { isLocked } = useSectionAccess(competition, section);
  if (isLocked) return <ReservedState section={section} />;
  return (
    <EmptyState
      icon="alert-circle"
      tone="muted"
      title={t('errors.not_found')}
      action={{ label: t(`sections.${section}`), href: `/competitions/${competition.id}/${section}` }}
    />
  );
}
