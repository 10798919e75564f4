import type { Aircraft, Manifest, PendingRound } from '@loadcall/shared/models/manifest';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, use, useEffect } from 'react';
import { useServerEvent } from '@/hooks/api/useRealtime';
import { useServerQuery } from '@/hooks/api/useServerQuery';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useOrganiserQuery } from '@/hooks/competition/useOrganiserQuery';
import { refreshPath } from '@/services/api/queryClient';
import type { CountdownMode } from './useManifest';

interface DeskState {
  manifest: Manifest;
  countdownMode: CountdownMode;
}

export const DeskContext = createContext<DeskState | null>(null);

/** The loaded manifest, which the desk's layout provides to its screens. */
export function useDesk(): DeskState {
  const desk = use(DeskContext);
  if (!desk) throw new Error('useDesk requires a DeskContext provider');
  return desk;
}

export function useDeskHref(): `/competitions/${string}/organise/manifest` {
  return `/competitions/${useCompetition().id}/organise/manifest`;
}

export function useAircraft(): UseQueryResult<Aircraft[]> {
  return useOrganiserQuery(useCompetition(), 'aircraft');
}

/** Fetched again whenever a load or a score changes. */
export function usePendingRounds(): UseQueryResult<PendingRound[]> {
  const { id } = useCompetition();
  const { revision } = useDesk().manifest;
  const path = `/competitions/${id}/still-to-jump`;
  useEffect(() => void refreshPath(path), [path, revision]);
  useServerEvent('scores', ({ competitionId }) => {
    if (competitionId === id) void refreshPath(path);
  });
  return useServerQuery(path, { topic: buildTopic('results', id) });
}
