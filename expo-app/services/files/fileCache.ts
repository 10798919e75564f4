import { getAudience } from '@loadcall/shared/access/viewer';
import { removeSavedDocuments, useSavedDocumentStore, type SavedDocument } from '@/store/savedDocumentStore';
import { useViewerStore } from '@/store/viewerStore';
import { addRightsReductionListener } from '../rights';
import { deleteStoredDocument } from './documentStorage';
import { clearImageCache } from './imageCache';
import { deleteSharedCopy } from './shareFile';

async function deleteFiles(shouldDelete: (document: SavedDocument) => boolean): Promise<void> {
  removeSavedDocuments(shouldDelete);
  deleteSharedCopy();
  await clearImageCache();
}

export function clearFileCache(): Promise<void> {
  return deleteFiles(() => true);
}

function isOnlyFollowed({ competitionId }: SavedDocument): boolean {
  return getAudience(useViewerStore.getState(), competitionId) === 'follower';
}

/** Keeps the stored files to those that the device may open. Returns a function that stops it. */
export function startFileCache(): () => void {
  const stopFunctions = [
    addRightsReductionListener(() => void deleteFiles(isOnlyFollowed)),
    useSavedDocumentStore.subscribe(({ documents }, previousState) => {
      const savedUrls = new Set(documents.map(({ url }) => url));
      for (const { url } of previousState.documents) {
        if (!savedUrls.has(url)) void deleteStoredDocument(url);
      }
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
