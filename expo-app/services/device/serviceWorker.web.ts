const STATIC_FILE_PATTERN = /\/(_expo\/static|assets)\//;

/**
 * What the page requested before the worker took control, such as its language, is not in the worker's
 * cache. Requesting it again moves it there from the HTTP cache.
 */
function cacheEarlierFiles(): void {
  const controlledAtMs = performance.now();
  const observer = new PerformanceObserver((entries) => {
    for (const { name: url, startTime } of entries.getEntries()) {
      if (startTime < controlledAtMs && STATIC_FILE_PATTERN.test(url)) void fetch(url).catch(() => null);
    }
  });
  observer.observe({ type: 'resource', buffered: true });
}

/** Browsers offer service workers only over HTTPS and on localhost. */
export function registerServiceWorker(): void {
  if (!('serviceWorker' in navigator)) return;
  navigator.serviceWorker.addEventListener('controllerchange', cacheEarlierFiles, { once: true });
  // A private window may refuse the registration, which costs only the offline start.
  window.addEventListener('load', () => void navigator.serviceWorker.register('/sw.js').catch(() => null));
}

function waitForActivation(worker: ServiceWorker): Promise<void> {
  return new Promise((resolve) => {
    worker.addEventListener('statechange', () => {
      if (worker.state === 'activated' || worker.state === 'redundant') resolve();
    });
  });
}

/** Installs the server's current release, if it is newer, so that the next reload starts it. */
export async function updateServiceWorker(): Promise<void> {
  if (!('serviceWorker' in navigator) || !navigator.serviceWorker.controller) return;
  const registration = await navigator.serviceWorker.ready;
  // Without a connection, the installed release stays.
  await registration.update().catch(() => null);
  const newWorker = registration.installing ?? registration.waiting;
  if (newWorker) await waitForActivation(newWorker);
}
