import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import { clear, createStore, get, promisifyRequest, set } from 'idb-keyval';
import pLimit from 'p-limit';
import { downloadFile } from '@/services/files/transfer';

const MAX_IMAGE_COUNT = 500;

const store = createStore('loadcall-images', 'files');
// A browser opens six connections to a server, and API requests must not queue behind photos.
const limitConcurrency = pLimit(4);
let clearCount = 0;

export async function clearImageCache(): Promise<void> {
  clearCount += 1;
  await clear(store);
}

async function cacheImage(url: string, bytes: ArrayBuffer): Promise<void> {
  await set(url, bytes, store);
  const imageCount = await store('readonly', (files) => promisifyRequest(files.count()));
  if (imageCount > MAX_IMAGE_COUNT) await clear(store);
}

/** An `img` element cannot send credentials in headers, so a browser downloads a photo's bytes itself. */
export async function loadImageBytes(url: string, signal: AbortSignal): Promise<ArrayBuffer> {
  const cachedBytes = await get<ArrayBuffer>(url, store);
  if (cachedBytes) return cachedBytes;
  const clearCountAtStart = clearCount;
  const bytes = await limitConcurrency(() => {
    signal.throwIfAborted();
    return downloadFile(url, { timeoutMs: MINUTE_MS });
  });
  // A full disk costs only the cached copy.
  if (clearCount === clearCountAtStart) cacheImage(url, bytes).catch(() => undefined);
  return bytes;
}
