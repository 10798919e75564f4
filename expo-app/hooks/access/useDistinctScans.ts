import { useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

const REPEAT_DELAY_MS = 3000;

/**
 * A camera reports a visible QR code on every frame. The returned handler passes a payload to `onScan`
 * once, and again only after it has been out of view for REPEAT_DELAY_MS.
 */
export function useDistinctScans(onScan: (payload: string) => void): (scan: { data: string }) => void {
  const lastSeenMsByPayload = useRef(new Map<string, number>());
  // On the web, the camera keeps calling the handler of its first render.
  return useLatestCallback(({ data: payload }: { data: string }) => {
    const nowMs = performance.now();
    const lastSeenMs = lastSeenMsByPayload.current.get(payload) ?? -Infinity;
    lastSeenMsByPayload.current.set(payload, nowMs);
    if (nowMs - lastSeenMs > REPEAT_DELAY_MS) onScan(payload);
  });
}
