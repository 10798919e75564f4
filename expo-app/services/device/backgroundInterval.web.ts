const WORKER_DELAY_MS = 1000;

/** Browsers do not freeze or discard a tab that holds a lock. Locks exist only on secure origins. */
function preventTabFreezing(): () => void {
  let releaseLock = (): void => undefined;
  const release = new Promise<void>((resolve) => {
    releaseLock = resolve;
  });
  if (window.isSecureContext)
    void navigator.locks.request('background-interval', { mode: 'shared' }, () => release);
  return releaseLock;
}

/** Browsers throttle the timers of a hidden tab but not those of a worker, which fires when the tab's is late. */
export function startBackgroundInterval(callback: () => void, intervalMs: number): () => void {
  const worker = new window.Worker('/backgroundTimer.js');
  const allowTabFreezing = preventTabFreezing();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runCallback(): void {
    clearTimeout(timer);
    timer = setTimeout(runCallback, intervalMs);
    worker.postMessage(intervalMs + WORKER_DELAY_MS);
    callback();
  }
  worker.onmessage = runCallback;
  runCallback();

  return () => {
    clearTimeout(timer);
    worker.terminate();
    allowTabFreezing();
  };
}
