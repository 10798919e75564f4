import type { Topic } from '@loadcall/shared/protocol/topics';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { QueryParams } from '@/services/api/httpClient';
import { buildQueryOptions, refreshQueries } from '@/services/api/queryClient';
import { useTopic } from './useRealtime';

export interface ServerQueryOptions<Data> extends Omit<UseQueryOptions<Data>, 'queryKey'> {
  params?: QueryParams;
  /** The data is fetched again whenever this topic changes. */
  topic?: Topic | null;
}

/** Reads `path` of the API: from the device's cache at once, then from the server. */
export function useServerQuery<Data>(
  path: string,
  { params, topic = null, ...options }: ServerQueryOptions<Data> = {},
): UseQueryResult<Data> {
  const { queryKey, queryFn } = buildQueryOptions<Data>(path, params);
  useTopic(options.enabled === false ? null : topic, () => void refreshQueries({ queryKey, exact: true }));
  return useQuery({ queryKey, queryFn, ...options });
}
