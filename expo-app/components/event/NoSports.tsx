import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useEvent } from '@/hooks/event/useEvent';
import { useViewerStore } from '@/store/viewerStore';

export function NoSports(): ReactElement {
  const { t } = useTranslation();
  const { id } = useEvent();
  const isAdministrator = useViewerStore(({ account }) => account?.isAdministrator);
  const addAction = { label: t('event.addSport'), href: `/admin/new-competition?eventId=${id}` };
  return (
    <EmptyState
      icon="trophy"
      title={t('event.noSports')}
      message={t('event.noSportsMessage')}
      action={isAdministrator ? addAction : undefined}
    />
  );
}
