import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useRole } from '@/hooks/access/useRole';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { UploadList } from './UploadList';

export function UploadScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const role = useRole(competition.id);
  return (
    <Screen
      title={t('upload.title')}
      subtitle={competition.name}
      backHref={`/competitions/${competition.id}/photos`}
      isScrollable={false}
    >
      {role ? <UploadList role={role} /> : <EmptyState icon="lock-closed" title={t('errors.forbidden')} />}
    </Screen>
  );
}
