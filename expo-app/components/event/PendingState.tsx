import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';

/** For a query without data, on a screen that keeps its header or controls meanwhile. */
export function PendingState({ query }: { query: UseQueryResult<unknown> }): ReactElement {
  return query.error ? <ErrorState error={query.error} onRetry={() => void query.refetch()} /> : <Skeleton />;
}
