import { findRole } from '@loadcall/shared/access/viewer';
import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import { MutationObserver } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { addRightsReductionListener } from '@/services/access/rights';
import { queryClient, refreshPath } from '@/services/api/queryClient';
import { hasErrorCode, isTransientError, RequestError } from '@/services/api/requestError';
import { addOnlineListener } from '@/store/connectionStore';
import { removeUpload, updateUpload, usePhotoUploadStore, type PhotoUpload } from '@/store/photoUploadStore';
import { useViewerStore } from '@/store/viewerStore';
import { appendFile, deleteTemporaryFile } from '../files/fileContent';
import { shouldRetryTransfer, uploadForm } from '../files/transfer';
import { resizePhoto } from './resizePhoto';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;
// A proxy that refuses large bodies looks like a lost connection, and must not cause an endless loop.
const MAX_AUTOMATIC_RESUME_COUNT = 3;

function listUploads(): PhotoUpload[] {
  return usePhotoUploadStore.getState().uploads;
}

/** The server stores the same bytes once, so a retry after a lost response makes no duplicate. */
async function sendPhoto({ id, competitionId, uri, caption }: PhotoUpload): Promise<void> {
  const path = `/competitions/${competitionId}/photos`;
  const resizedUri = await resizePhoto(uri).catch((error: unknown) => {
    throw new RequestError({ code: 'unsupported_photo', message: `Resizing failed: ${String(error)}` });
  });
  try {
    const form = new FormData();
    form.append('caption', caption);
    await appendFile(form, 'photo', { uri: resizedUri, mimeType: 'image/jpeg' });
    const onProgress = (progress: number): void => updateUpload(id, { progress });
    await new MutationObserver(queryClient, {
      mutationFn: () => uploadForm('POST', path, form, { onProgress, timeoutMs: UPLOAD_TIMEOUT_MS }),
      retry: shouldRetryTransfer,
    }).mutate();
    void refreshPath(path);
  } finally {
    deleteTemporaryFile(resizedUri);
  }
}

/** Sends one photo at a time, which leaves a slow link free for the manifest. */
async function sendNextPhoto(): Promise<void> {
  const upload = listUploads().find(({ status }) => status === 'waiting');
  if (!upload || listUploads().some(({ status }) => status === 'uploading')) return;
  updateUpload(upload.id, { status: 'uploading', progress: 0 });
  try {
    await sendPhoto(upload);
    removeUpload(upload.id);
  } catch (error) {
    updateUpload(upload.id, { status: 'failed', error, failureCount: upload.failureCount + 1 });
  }
  void sendNextPhoto();
}

/** The uploads continue when the user leaves the screen. */
export function enqueueUploads(uploads: PhotoUpload[]): void {
  for (const { id } of uploads) updateUpload(id, { status: 'waiting', error: null });
  void sendNextPhoto();
}

export function canRetryUpload({ error }: PhotoUpload): boolean {
  return isTransientError(error) || hasErrorCode(error, 'storage_failed', 'media_limit_reached');
}

function shouldResumeUpload({ error, failureCount }: PhotoUpload): boolean {
  return hasErrorCode(error, 'offline', 'unavailable') && failureCount <= MAX_AUTOMATIC_RESUME_COUNT;
}

// This module loads with the upload screen, and its queue lasts as long as the app.
addOnlineListener(() => enqueueUploads(listUploads().filter(shouldResumeUpload)));

addRightsReductionListener(() => {
  for (const { id, competitionId } of listUploads()) {
    if (!findRole(useViewerStore.getState(), competitionId)) removeUpload(id);
  }
});

if (Platform.OS === 'web') {
  window.addEventListener('beforeunload', (event) => {
    if (listUploads().some((upload) => upload.status !== 'failed' || canRetryUpload(upload)))
      event.preventDefault();
  });
}
