import { getAudience } from '@loadcall/shared/access/viewer';
import { DOCUMENT_TYPES } from '@loadcall/shared/media/documentTypes';
import type { CompetitionDocument } from '@loadcall/shared/models/document';
import { RequestError } from '@/services/api/requestError';
import { readFileBytes } from '@/services/files/fileContent';
import { shareFile } from '@/services/files/shareFile';
import { downloadFile } from '@/services/files/transfer';
import {
  addSavedDocument,
  removeSavedDocuments,
  updateSavedDocuments,
  useSavedDocumentStore,
} from '@/store/savedDocumentStore';
import { useViewerStore } from '@/store/viewerStore';
import { findStoredDocument, storeDocument } from './documentStorage';

const downloadsByUrl = new Map<string, Promise<string>>();

function isFollower(competitionId: string): boolean {
  return getAudience(useViewerStore.getState(), competitionId) === 'follower';
}

async function downloadDocument(
  document: CompetitionDocument,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const wasFollower = isFollower(document.competitionId);
  const bytes = await downloadFile(document.url, { onProgress });
  if (isFollower(document.competitionId) && !wasFollower) {
    throw new RequestError({ code: 'reserved', message: 'Access ended during the download' });
  }
  const uri = await storeDocument(document.url, bytes);
  addSavedDocument(document);
  return uri;
}

/** Returns a local URI of the document's file, after downloading it if it is not on the device. */
export async function loadDocument(
  document: CompetitionDocument,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const { url } = document;
  const isSaved = useSavedDocumentStore.getState().documents.some((saved) => saved.url === url);
  const storedUri = isSaved ? await findStoredDocument(url) : null;
  if (storedUri) return storedUri;
  const download =
    downloadsByUrl.get(url) ??
    downloadDocument(document, onProgress).finally(() => downloadsByUrl.delete(url));
  downloadsByUrl.set(url, download);
  return download;
}

/** Deletes the saved files that the competition no longer lists, and downloads their replacements. */
export function syncSavedDocuments(competitionId: string, listedDocuments: CompetitionDocument[]): void {
  const outdatedDocuments = useSavedDocumentStore
    .getState()
    .documents.filter(
      (saved) =>
        saved.competitionId === competitionId && !listedDocuments.some(({ url }) => url === saved.url),
    );
  removeSavedDocuments((saved) => outdatedDocuments.includes(saved));
  updateSavedDocuments(listedDocuments);
  const replacements = listedDocuments.filter((listed) =>
    outdatedDocuments.some(({ id }) => id === listed.id),
  );
  // After a failure the row lacks its "Saved offline" mark, and opening it downloads the file.
  void Promise.allSettled(replacements.map((document) => loadDocument(document)));
}

export async function shareDocument(document: CompetitionDocument): Promise<void> {
  const { title, mimeType } = document;
  const content = await readFileBytes(await loadDocument(document));
  await shareFile({ fileName: `${title}.${DOCUMENT_TYPES[mimeType].extension}`, mimeType, content });
}
