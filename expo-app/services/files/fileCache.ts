import { getAudience } from '@loadcall/shared/access/viewer';
import type { Competition } from '@loadcall/shared/models/competition';
import { addRightsReductionListener } from '@/services/access/rights';
import { buildQueryKey, queryClient } from '@/services/api/queryClient';
import { deleteStoredDocument } from '@/services/documents/documentStorage';
import { clearImageCache } from '@/services/media/imageCache';
import { removeSavedDocuments, useSavedDocumentStore, type SavedDocument } from '@/store/savedDocumentStore';
import { useViewerStore } from '@/store/viewerStore';
import { deleteSharedCopy } from './shareFile';

async function deleteFiles(shouldDelete: (document: SavedDocument) => boolean): Promise<void> {
  removeSavedDocuments(shouldDelete);
  deleteSharedCopy();
  await clearImageCache();
}

export function clearFileCache(): Promise<void> {
  return deleteFiles(() => true);
}

/** Without its competition's record, a follower's document counts as reserved. */
function isAccessLost({ competitionId, reserved }: SavedDocument): boolean {
  if (getAudience(useViewerStore.getState(), competitionId) !== 'follower') return false;
  const competition = queryClient.getQueryData<Competition>(buildQueryKey(`/competitions/${competitionId}`));
  return reserved || !competition || competition.reservedSections.includes('documents');
}

/** Keeps the stored files to those that the device may open. Returns a function that stops it. */
export function startFileCache(): () => void {
  const stopFunctions = [
    addRightsReductionListener(() => void deleteFiles(isAccessLost)),
    useSavedDocumentStore.subscribe(({ documents }, previousState) => {
      const savedUrls = new Set(documents.map(({ url }) => url));
      for (const { url } of previousState.documents) {
        if (!savedUrls.has(url)) void deleteStoredDocument(url);
      }
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
