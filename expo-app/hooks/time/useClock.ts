import { SECOND_MS } from '@loadcall/shared/constants/durations';
import { getStatus, type Status, type TimeRange } from '@loadcall/shared/time/status';
import { useSyncExternalStore } from 'react';
import { getServerNow, useClockStore } from '@/store/clockStore';

const tickListeners = new Set<() => void>();
let tickTimer: ReturnType<typeof setInterval> | undefined;

function subscribeToTicks(listener: () => void): () => void {
  if (tickListeners.size === 0)
    tickTimer = setInterval(() => tickListeners.forEach((notify) => notify()), SECOND_MS);
  tickListeners.add(listener);
  const unsubscribeFromOffset = useClockStore.subscribe(listener);
  return () => {
    unsubscribeFromOffset();
    tickListeners.delete(listener);
    if (tickListeners.size === 0) clearInterval(tickTimer);
  };
}

/** Derives a value from the server's clock every second, and renders again only when it changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  deriveValue: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, () => deriveValue(getServerNow()));
}

/** The server's clock in epoch milliseconds, rounded down to `resolutionMs`. */
export function useNow(resolutionMs: number): number {
  return useClockValue((nowMs) => nowMs - (nowMs % resolutionMs));
}

export function useStatus(range: TimeRange): Status {
  return useClockValue((nowMs) => getStatus(range, nowMs));
}
