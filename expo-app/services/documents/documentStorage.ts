import { File, Paths } from 'expo-file-system';

/** Not in the cache directory, which the system may empty while the device is offline. */
function getFile(url: string): File {
  return new File(Paths.document, 'documents', Paths.basename(url));
}

/** Returns a local URI for the file that was stored under `url`, or null. */
export async function findStoredDocument(url: string): Promise<string | null> {
  const file = getFile(url);
  return file.exists ? file.uri : null;
}

export async function storeDocument(url: string, bytes: ArrayBuffer): Promise<string> {
  const file = getFile(url);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export async function deleteStoredDocument(url: string): Promise<void> {
  const file = getFile(url);
  if (file.exists) file.delete();
}
