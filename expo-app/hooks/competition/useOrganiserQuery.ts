import type { Competition } from '@loadcall/shared/models/competition';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery, type ServerQueryOptions } from '@/hooks/api/useServerQuery';
import { useStatus } from '@/hooks/time/useClock';

/** Reads `subpath` of the competition and keeps it live through the organisers' topic until the end. */
export function useOrganiserQuery<Data>(
  competition: Competition,
  subpath: string,
  options?: ServerQueryOptions<Data>,
): UseQueryResult<Data> {
  const topic = useStatus(competition) === 'ended' ? null : buildTopic('organise', competition.id);
  return useServerQuery<Data>(`/competitions/${competition.id}/${subpath}`, { topic, ...options });
}
