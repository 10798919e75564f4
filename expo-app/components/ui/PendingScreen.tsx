import type { UseQueryResult } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/utils/navigation/goBack';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

interface PendingScreenProps {
  query: UseQueryResult;
  title: string;
  backHref: Href;
}

/** Stands in for the screen of one record while `query` is loading, has failed, or lacks that record. */
export function PendingScreen({ query, title, backHref }: PendingScreenProps): ReactElement {
  const { t } = useTranslation();

  function renderState(): ReactElement {
    if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    if (query.isPending || query.isFetching) return <Skeleton />;
    return (
      <EmptyState
        icon="search"
        tone="muted"
        title={t('errors.not_found')}
        action={{ label: t('common.back'), onPress: () => goBack(backHref) }}
      />
    );
  }

  return (
    <Screen title={title} backHref={backHref}>
      {renderState()}
    </Screen>
  );
}
