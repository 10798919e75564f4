import {
  applyManifestEvent,
  mergeFetchedManifest,
  type ManifestEvent,
} from '@loadcall/shared/manifest/revisions';
import type { Manifest } from '@loadcall/shared/models/manifest';
import type { QueryKey } from '@tanstack/react-query';
import { api } from './api';
import { buildQueryKey, queryClient, refreshQueries } from './queryClient';

export function buildManifestKey(competitionId: string): QueryKey {
  return buildQueryKey(`/competitions/${competitionId}/manifest`);
}

export function getCachedManifest(competitionId: string): Manifest | undefined {
  return queryClient.getQueryData(buildManifestKey(competitionId));
}

export async function fetchManifest(competitionId: string): Promise<Manifest> {
  const fetchedManifest = await api.get<Manifest>(`/competitions/${competitionId}/manifest`);
  return mergeFetchedManifest(getCachedManifest(competitionId), fetchedManifest);
}

export function refreshManifest(competitionId: string): Promise<void> {
  return refreshQueries({ queryKey: buildManifestKey(competitionId), exact: true });
}

/** Applies an event if it is about this competition. Applying one twice changes nothing. */
export function receiveManifestEvent(competitionId: string, event: ManifestEvent): void {
  if (('load' in event ? event.load : event).competitionId !== competitionId) return;
  const manifest = getCachedManifest(competitionId);
  const updatedManifest = manifest && applyManifestEvent(manifest, event);
  if (!updatedManifest) void refreshManifest(competitionId);
  else if (updatedManifest !== manifest)
    queryClient.setQueryData(buildManifestKey(competitionId), updatedManifest);
}
