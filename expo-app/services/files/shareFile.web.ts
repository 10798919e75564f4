import { sanitizeFileName, type SharedFile } from './sharedFile';

/** Saves the file as a download. */
export async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = sanitizeFileName(fileName);
  link.click();
  URL.revokeObjectURL(link.href);
}
