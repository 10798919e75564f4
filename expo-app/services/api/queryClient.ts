import { QueryClient, type QueryFilters, type QueryKey } from '@tanstack/react-query';
import { api, type QueryParams } from './httpClient';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Requests go out whatever the device says of its network. Failed ones repeat once the server answers.
    queries: { networkMode: 'always', retry: false, gcTime: Infinity, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

function splitPath(path: string): string[] {
  return path.split('/').slice(1);
}

/** A key is the segments of the API path followed by the query parameters. */
export function buildQueryKey(path: string, params: QueryParams = {}): QueryKey {
  return [...splitPath(path), params];
}

export function buildQueryOptions<Data>(
  path: string,
  params?: QueryParams,
): { queryKey: QueryKey; queryFn: () => Promise<Data> } {
  return { queryKey: buildQueryKey(path, params), queryFn: () => api.get<Data>(path, params) };
}

/** Fetches matching queries again if they are on screen, and marks the others as stale. */
export async function refreshQueries(filters: QueryFilters): Promise<void> {
  // A request in flight may predate the change. It finishes first, because cancelling starves a slow link.
  await queryClient.refetchQueries({ ...filters, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}

/** Refreshes the queries of `path` and of every path below it. */
export function refreshPath(path: string): Promise<void> {
  return refreshQueries({ queryKey: splitPath(path) });
}

export function refetchStaleQueries(): Promise<void> {
  return queryClient.refetchQueries({ type: 'active', stale: true });
}
