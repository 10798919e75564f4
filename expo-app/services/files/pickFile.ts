import { getDocumentAsync } from 'expo-document-picker';

/** A file on the device. `uri` is a `file:` URI on a phone and a `blob:` URL in a browser. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  byteCount: number;
}

/** Opens the system's file picker. Resolves to null when the user cancels. */
export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType || 'application/octet-stream',
    byteCount: asset.size ?? 0,
  };
}
