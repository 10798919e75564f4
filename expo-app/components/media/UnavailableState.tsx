import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCompetition } from '@/hooks/useRecords';
import { useSectionAccess } from '@/hooks/useSectionQuery';

/** For a link to a document or photo that is reserved or gone. */
export function UnavailableState({ section }: { section: 'documents' | 'photos' }): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { isLocked } = useSectionAccess(competition, section);
  const path = `/competitions/${competition.id}`;
  return isLocked ? (
    <EmptyState
      icon="lock-closed"
      title={t('errors.reserved')}
      message={t('hub.lockedMessage')}
      action={{ label: t('common.unlock'), href: `${path}/unlock?section=${section}` }}
    />
  ) : (
    <EmptyState
      icon="alert-circle"
      tone="muted"
      title={t('errors.not_found')}
      action={{ label: t(`sections.${section}`), href: `${path}/${section}` }}
    />
  );
}
