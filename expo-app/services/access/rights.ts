import { getAudience, type Viewer } from '@loadcall/shared/access/viewer';
import type { Competition } from '@loadcall/shared/models/competition';
import type { Query } from '@tanstack/react-query';
import { queryClient, refreshQueries } from '@/services/api/queryClient';
import { hasErrorCode } from '@/services/api/requestError';
import { useCredentialsStore } from '@/store/credentialsStore';
import { removeFollow } from '@/store/followStore';
import { useViewerStore } from '@/store/viewerStore';
import { startSignOutQueue } from './signOutQueue';
import { refreshViewer } from './viewer';

const reductionListeners = new Set<() => void>();

/** Calls `listener` after the device has lost a right, so that it can delete files that it keeps. */
export function addRightsReductionListener(listener: () => void): () => void {
  reductionListeners.add(listener);
  return () => void reductionListeners.delete(listener);
}

/** Matches `/competitions/{id}` and `/events/{id}`, which anyone may read. */
function isRecordQuery({ queryKey }: Query): boolean {
  return queryKey.length === 3 && (queryKey[0] === 'competitions' || queryKey[0] === 'events');
}

function dropCachedData(isAffected: (query: Query) => boolean): void {
  void queryClient.resetQueries({ predicate: (query) => !isRecordQuery(query) && isAffected(query) });
  for (const listener of reductionListeners) listener();
}

function listRights({ account, participations }: Viewer): string[] {
  return [
    ...(account ? [`${account.id} ${account.isAdministrator}`] : []),
    ...(account?.roles ?? []).map(({ role, competitionId }) => `${role} ${competitionId}`),
    ...participations.flatMap(({ participantId, competitionIds }) =>
      competitionIds.map((id) => `${participantId} ${id}`),
    ),
  ];
}

function handleViewerChange(viewer: Viewer, previousViewer: Viewer): void {
  const rights = listRights(viewer);
  const previousRights = listRights(previousViewer);
  if (previousRights.some((right) => !rights.includes(right))) {
    dropCachedData(() => true);
    void refreshQueries({ predicate: isRecordQuery });
  } else if (rights.length > previousRights.length) {
    void refreshQueries({});
  }
}

/** Drops a follower's cached data when a section becomes reserved, and refreshes it when one is opened. */
export function handleCompetitionChange(competition: Competition, previous: Competition): void {
  const { id, eventId, reservedSections } = competition;
  if (getAudience(useViewerStore.getState(), id) !== 'follower') return;
  const isAffected = (query: Query): boolean =>
    !isRecordQuery(query) && (query.queryKey[1] === id || query.queryKey[1] === eventId);
  if (reservedSections.some((section) => !previous.reservedSections.includes(section))) {
    dropCachedData(isAffected);
  } else if (reservedSections.length < previous.reservedSections.length) {
    void refreshQueries({ predicate: isAffected });
  }
}

/** A refusal means that the credentials or a competition's reservations or dates have changed. */
export async function refreshRights(): Promise<void> {
  await Promise.all([refreshViewer(), refreshQueries({ predicate: isRecordQuery })]);
}

function dropDeletedRecord(recordId: string): void {
  removeFollow(recordId);
  dropCachedData(({ queryKey }) => queryKey[1] === recordId);
  void refreshViewer();
}

function handleQueryError(query: Query, error: unknown): void {
  const wasCachedRecord = isRecordQuery(query) && query.state.data !== undefined;
  if (hasErrorCode(error, 'reserved', 'forbidden', 'closed', 'not_found'))
    query.setState({ data: undefined });
  if (hasErrorCode(error, 'reserved', 'forbidden', 'closed')) void refreshRights();
  if (hasErrorCode(error, 'not_found') && wasCachedRecord) dropDeletedRecord(String(query.queryKey[1]));
}

/** Keeps the device's rights in step with the server's, and the cache to what the device may see. */
export function startRightsMonitor(): () => void {
  const stopFunctions = [
    useViewerStore.subscribe(handleViewerChange),
    useCredentialsStore.subscribe(({ sessionToken }) => {
      // Every write is persisted, so a needless one would overwrite what another browser tab has just stored.
      if (!sessionToken && useViewerStore.getState().account) useViewerStore.setState({ account: null });
    }),
    startSignOutQueue(),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'error')
        handleQueryError(event.query, event.action.error);
    }),
  ];
  void refreshViewer();
  return () => stopFunctions.forEach((stop) => stop());
}
