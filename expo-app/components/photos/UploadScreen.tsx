import { findRole } from '@loadcall/shared/access/viewer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useCompetition } from '@/hooks/useRecords';
import { useViewerStore } from '@/store/viewerStore';
import { UploadList } from './UploadList';

export function UploadScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const role = useViewerStore((viewer) => findRole(viewer, competition.id));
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
