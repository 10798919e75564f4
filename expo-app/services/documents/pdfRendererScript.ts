import type { PdfRenderer } from '@/pdf-renderer/protocol';
import { RequestError } from '@/services/api/requestError';

declare const pdfRenderer: PdfRenderer;

const SCRIPT_URL = '/vendor/pdf-renderer.js';
const SERVICE_WORKER_CACHE_NAME = 'vendor';

let loadingRenderer: Promise<PdfRenderer> | null = null;

/** On a first visit the script can load before the service worker, which would have cached it, is active. */
async function cacheScript(): Promise<void> {
  const cache = await caches.open(SERVICE_WORKER_CACHE_NAME);
  if (!(await cache.match(SCRIPT_URL))) await cache.add(SCRIPT_URL);
}

/** Loads the renderer into the page, once. */
export function loadPdfRenderer(): Promise<PdfRenderer> {
  loadingRenderer ??= new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = SCRIPT_URL;
    script.onload = () => {
      pdfRenderer.startWorker(SCRIPT_URL);
      if (isSecureContext) cacheScript().catch(() => undefined);
      resolve(pdfRenderer);
    };
    script.onerror = () => {
      loadingRenderer = null;
      reject(new RequestError({ code: 'offline', message: `${SCRIPT_URL} did not load` }));
    };
    document.head.append(script);
  });
  return loadingRenderer;
}
