import { File } from 'expo-file-system';
import type { PickedFile } from './pickFile';

export function readFileBytes(uri: string): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}

/** React Native's FormData takes a reference in place of a Blob, and streams the file from disk. */
export async function appendFile(
  form: FormData,
  fieldName: string,
  { uri, mimeType }: Pick<PickedFile, 'uri' | 'mimeType'>,
): Promise<void> {
  form.append(fieldName, { uri, name: fieldName, type: mimeType } as unknown as Blob);
}

export function deleteTemporaryFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
