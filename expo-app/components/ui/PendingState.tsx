import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** The skeleton or the error of a query that has no data. */
export function PendingState({ query }: { query: UseQueryResult<unknown> }): ReactElement {
  return query.error ? <ErrorState error={query.error} onRetry={() => void query.refetch()} /> : <Skeleton />;
}
