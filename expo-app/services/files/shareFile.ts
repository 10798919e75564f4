import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sanitizeFileName, type SharedFile } from './sharedFile';

/** Opens the system's share sheet. */
export async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  // The receiving app can read the file after the sheet has closed, so only the previous one is deleted.
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  const file = new File(directory, sanitizeFileName(fileName));
  file.create({ intermediates: true });
  file.write(typeof content === 'string' ? content : new Uint8Array(content));
  await shareAsync(file.uri, { mimeType });
}
