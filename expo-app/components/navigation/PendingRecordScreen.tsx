import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PassTile } from '@/components/pass/PassTile';
import { EmptyState } from '@/components/ui/EmptyState';
import { PendingState } from '@/components/ui/PendingState';
import { Screen } from '@/components/ui/Screen';
import { hasErrorCode } from '@/services/api/requestError';

interface PendingRecordScreenProps {
  title: string;
  query: UseQueryResult<unknown>;
}

/** Replaces the screens of a competition or an event whose record is loading, unreachable or deleted. */
export function PendingRecordScreen({ title, query }: PendingRecordScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title} backHref="/">
      {query.error && <PassTile />}
      {hasErrorCode(query.error, 'not_found') ? (
        <EmptyState
          icon="compass"
          title={t('states.notFoundTitle')}
          message={t('errors.not_found')}
          action={{ icon: 'search', label: t('common.search'), onPress: () => router.replace('/search') }}
        />
      ) : (
        <PendingState query={query} />
      )}
    </Screen>
  );
}
