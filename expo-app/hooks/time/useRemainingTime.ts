import { SECOND_MS } from '@loadcall/shared/constants/durations';
import { useClockValue } from './useClock';

/** The time until `deadlineMs` on the server's clock as M:SS, or null once it has passed. */
export function useRemainingTime(deadlineMs: number): string | null {
  const seconds = useClockValue((nowMs) => Math.max(0, Math.ceil((deadlineMs - nowMs) / SECOND_MS)));
  return seconds > 0 ? `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}` : null;
}
