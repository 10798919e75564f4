import { createStore, del, get, set } from 'idb-keyval';

// IndexedDB, because the Cache API does not exist on a venue's plain HTTP network.
const store = createStore('loadcall-documents', 'files');
const objectUrlsByUrl = new Map<string, string>();

function getObjectUrl(url: string, bytes: ArrayBuffer): string {
  const objectUrl = objectUrlsByUrl.get(url) ?? URL.createObjectURL(new Blob([bytes]));
  objectUrlsByUrl.set(url, objectUrl);
  return objectUrl;
}

export async function findStoredDocument(url: string): Promise<string | null> {
  const bytes = await get<ArrayBuffer>(url, store);
  return bytes ? getObjectUrl(url, bytes) : null;
}

export async function storeDocument(url: string, bytes: ArrayBuffer): Promise<string> {
  await set(url, bytes, store);
  return getObjectUrl(url, bytes);
}

export async function deleteStoredDocument(url: string): Promise<void> {
  URL.revokeObjectURL(objectUrlsByUrl.get(url) ?? '');
  objectUrlsByUrl.delete(url);
  await del(url, store);
}
