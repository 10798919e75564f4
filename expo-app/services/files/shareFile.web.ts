import { sanitizeFileName, type SharedFile } from './sharedFile';

let objectUrl = '';

export function deleteSharedCopy(): void {
  URL.revokeObjectURL(objectUrl);
}

/** Saves the file as a download. */
export async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  // Safari reads the copy after the user has confirmed the download, so only the previous one is deleted.
  deleteSharedCopy();
  objectUrl = URL.createObjectURL(new Blob([content], { type: mimeType }));
  const link = document.createElement('a');
  link.href = objectUrl;
  link.download = sanitizeFileName(fileName);
  link.click();
}
