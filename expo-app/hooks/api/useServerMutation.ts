import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { refreshPath } from '@/services/api/queryClient';
import { showToast } from '@/store/toastStore';
import { getErrorMessage } from '@/utils/text/errorMessage';

interface ServerMutationOptions<Result, Input> extends Omit<
  UseMutationOptions<Result, Error, Input>,
  'onSettled'
> {
  /** API paths whose queries, and those below them, are fetched again afterwards. */
  changedPaths?: string[];
}

/** A write to the server. A failure shows as a toast unless `onError` is given. It is never queued. */
export function useServerMutation<Result, Input = void>({
  changedPaths = [],
  ...options
}: ServerMutationOptions<Result, Input>): UseMutationResult<Result, Error, Input> {
  const { t } = useTranslation();
  return useMutation({
    onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(t, error) }),
    ...options,
    onSettled: () => changedPaths.forEach((path) => void refreshPath(path)),
  });
}
