import type { UseMutationResult } from '@tanstack/react-query';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useCompetition } from '@/hooks/competition/useCompetition';

/** A write to a discipline. It refreshes the results itself, because an ended competition has no socket. */
export function useDisciplineMutation<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): UseMutationResult<Result, Error, Input> {
  const path = `/competitions/${useCompetition().id}`;
  return useServerMutation({
    mutationFn,
    onSuccess,
    changedPaths: [`${path}/disciplines`, `${path}/results`],
  });
}
