import type { SiteInfo } from '@loadcall/shared/models/site';
import type { UseQueryResult } from '@tanstack/react-query';
import { getServerUrl } from '@/services/api/httpClient';
import { useServerQuery } from './useServerQuery';

export function useSiteQuery(): UseQueryResult<SiteInfo> {
  return useServerQuery<SiteInfo>('/site');
}

/** The origin for links and QR codes that other devices open. */
export function usePublicOrigin(): string {
  return useSiteQuery().data?.publicUrl ?? getServerUrl();
}
