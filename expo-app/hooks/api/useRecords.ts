import type { Competition } from '@loadcall/shared/models/competition';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import { buildTopic, type Topic } from '@loadcall/shared/protocol/topics';
import { getStatus, type TimeRange } from '@loadcall/shared/time/status';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useClockValue } from '@/hooks/time/useClock';
import { refreshQueries } from '@/services/api/queryClient';
import { buildCompetitionQuery, buildEventQuery } from '@/services/api/records';
import { useTopic } from './useRealtime';

function useLiveRecord<Data extends TimeRange>(
  options: UseQueryOptions<Data>,
  topic: Topic,
): UseQueryResult<Data> {
  const query = useQuery(options);
  const record = query.data;
  const isOpen = useClockValue((nowMs) => record !== undefined && getStatus(record, nowMs) !== 'ended');
  useTopic(isOpen ? topic : null, () => void refreshQueries({ queryKey: options.queryKey, exact: true }));
  return query;
}

export function useCompetitionQuery(competitionId: string): UseQueryResult<Competition> {
  return useLiveRecord(buildCompetitionQuery(competitionId), buildTopic('competition', competitionId));
}

export function useEventQuery(eventId: string): UseQueryResult<MultiSportEvent> {
  return useLiveRecord(buildEventQuery(eventId), buildTopic('event', eventId));
}
