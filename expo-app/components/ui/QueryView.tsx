import type { VenueZone } from '@loadcall/shared/time/venueTime';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { OfflineBanner } from './OfflineBanner';
import { PendingState } from './PendingState';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  zone?: VenueZone;
  hasOfflineBanner?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's four states: loading, failed, empty, and its data, which may be cached. */
export function QueryView<Data>({
  query,
  isEmpty,
  empty,
  zone,
  hasOfflineBanner = true,
  children,
}: QueryViewProps<Data>): ReactElement {
  const { data } = query;
  if (data === undefined) return <PendingState query={query} />;
  return (
    <>
      {hasOfflineBanner && <OfflineBanner updatedAtMs={query.dataUpdatedAt} zone={zone} />}
      {isEmpty?.(data) ? empty : children(data)}
    </>
  );
}
