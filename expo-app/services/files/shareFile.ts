import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sanitizeFileName, type SharedFile } from './sharedFile';

const DIRECTORY_NAME = 'shared';

export function deleteSharedCopy(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** Opens the system's share sheet. */
export async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  // The receiving app can read the copy after the sheet has closed, so only the previous one is deleted.
  deleteSharedCopy();
  const file = new File(Paths.cache, DIRECTORY_NAME, sanitizeFileName(fileName));
  file.create({ intermediates: true });
  file.write(typeof content === 'string' ? content : new Uint8Array(content));
  await shareAsync(file.uri, { mimeType });
}
