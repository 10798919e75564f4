import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { Competition } from '@loadcall/shared/models/competition';
import type { WeatherReport, Wind, WindLimitInput } from '@loadcall/shared/models/weather';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useSectionQuery } from '@/hooks/competition/useSectionQuery';
import { api } from '@/services/api/httpClient';

// Readings and the limit arrive through the topic. The server refreshes a forecast only when asked.
const POLL_INTERVAL_MS = 5 * MINUTE_MS;

export function useWeatherReport(competition: Competition): UseQueryResult<WeatherReport> {
  return useSectionQuery(competition, 'weather', {
    subpath: 'weather/report',
    refetchInterval: POLL_INTERVAL_MS,
  });
}

function useWeatherMutation<Input>(
  competitionId: string,
  sendChange: (weatherPath: string, input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const path = `/competitions/${competitionId}/weather`;
  return useServerMutation({ mutationFn: (input: Input) => sendChange(path, input), changedPaths: [path] });
}

export function useWindLimitUpdate(competitionId: string): UseMutationResult<unknown, Error, WindLimitInput> {
  return useWeatherMutation(competitionId, (path, input) => api.put(`${path}/limit`, input));
}

export function useReadingCreation(competitionId: string): UseMutationResult<unknown, Error, Wind> {
  return useWeatherMutation(competitionId, (path, wind) => api.post(`${path}/readings`, wind));
}

export function useReadingDeletion(competitionId: string): UseMutationResult<unknown, Error, string> {
  return useWeatherMutation(competitionId, (path, readingId) => api.delete(`${path}/readings/${readingId}`));
}
