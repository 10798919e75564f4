/** Calls `callback` now and at each interval, until the phone suspends the app. Returns a function that stops it. */
export function startBackgroundInterval(callback: () => void, intervalMs: number): () => void {
  callback();
  const timer = setInterval(callback, intervalMs);
  return () => clearInterval(timer);
}
