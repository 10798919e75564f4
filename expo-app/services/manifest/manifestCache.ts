import { groupLoadsByPhase } from '@loadcall/shared/manifest/loadOrder';
import {
  applyManifestEvent,
  mergeFetchedManifest,
  type ManifestEvent,
} from '@loadcall/shared/manifest/revisions';
import type { Manifest } from '@loadcall/shared/models/manifest';
import type { QueryKey, UseQueryOptions } from '@tanstack/react-query';
import { api } from '@/services/api/httpClient';
import { buildQueryKey, queryClient, refreshQueries } from '@/services/api/queryClient';

const MAX_STORED_DONE_LOAD_COUNT = 30;

function buildManifestKey(competitionId: string): QueryKey {
  return buildQueryKey(`/competitions/${competitionId}/manifest`);
}

function getCachedManifest(competitionId: string): Manifest | undefined {
  return queryClient.getQueryData(buildManifestKey(competitionId));
}

async function fetchManifest(competitionId: string): Promise<Manifest> {
  const fetchedManifest = await api.get<Manifest>(`/competitions/${competitionId}/manifest`);
  return mergeFetchedManifest(getCachedManifest(competitionId), fetchedManifest);
}

/** A championship's whole manifest is larger than a value that Android can store. */
function omitOldLoads(manifest: Manifest): Manifest {
  const oldLoads = new Set(groupLoadsByPhase(manifest.loads).done.slice(0, -MAX_STORED_DONE_LOAD_COUNT));
  return { ...manifest, loads: manifest.loads.filter((load) => !oldLoads.has(load)) };
}

export function buildManifestQuery(competitionId: string): UseQueryOptions<Manifest> {
  return {
    queryKey: buildManifestKey(competitionId),
    queryFn: () => fetchManifest(competitionId),
    meta: { selectStoredData: omitOldLoads },
  };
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
