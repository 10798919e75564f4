import type { UseMutationResult } from '@tanstack/react-query';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { sendRequest } from '@/services/api/httpClient';

interface DeskRequest {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to the competition. */
  subpath: string;
  data?: object;
}

/** An edit by the desk. It is never queued, because a late replay would call people to the wrong aircraft. */
export function useDeskRequest<Result = unknown>(
  onSuccess?: (result: Result) => void,
): UseMutationResult<Result, Error, DeskRequest> {
  const path = `/competitions/${useCompetition().id}`;
  return useServerMutation({
    mutationFn: ({ method, subpath, data }: DeskRequest) =>
      sendRequest<Result>({ method, url: `${path}/${subpath}`, data }),
    changedPaths: [`${path}/manifest`, `${path}/aircraft`],
    onSuccess,
  });
}
