import { createPersistedStore } from './persistedStore';

export const useClockStore = createPersistedStore('clock', { offsetMs: 0 });

/** The server's clock in epoch milliseconds. Use it in place of `Date.now()`. */
export function getServerNow(): number {
  return Date.now() + useClockStore.getState().offsetMs;
}

/**
 * The server read its clock between `sentAtMs` and `receivedAtMs`, which bounds the offset. The stored
 * offset moves only as far as those bounds require, so a slow response cannot make it worse.
 */
export function recordServerTime(serverTimeMs: number, sentAtMs: number, receivedAtMs: number): void {
  const { offsetMs } = useClockStore.getState();
  const boundedOffsetMs = Math.min(Math.max(offsetMs, serverTimeMs - receivedAtMs), serverTimeMs - sentAtMs);
  if (boundedOffsetMs !== offsetMs) useClockStore.setState({ offsetMs: boundedOffsetMs });
}
