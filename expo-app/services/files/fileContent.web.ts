import type { PickedFile } from './pickFile';

export async function readFileBytes(uri: string): Promise<ArrayBuffer> {
  const response = await fetch(uri);
  return response.arrayBuffer();
}

export async function appendFile(
  form: FormData,
  fieldName: string,
  { uri }: Pick<PickedFile, 'uri' | 'mimeType'>,
): Promise<void> {
  const response = await fetch(uri);
  form.append(fieldName, await response.blob());
}

export function deleteTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
