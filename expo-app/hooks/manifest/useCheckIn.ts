import { CHECK_IN_INTERVAL_MS } from '@loadcall/shared/constants/manifest';
import type { CheckInEvent } from '@loadcall/shared/protocol/manifestEvents';
import { useEffect, useState } from 'react';
import { api } from '@/services/api/httpClient';
import { startBackgroundInterval } from '@/services/device/backgroundInterval';
import { receiveManifestEvent } from '@/services/manifest/manifestCache';
import { useConnectionStore } from '@/store/connectionStore';

/** Vouches for the manifest while `isActive`, and again as soon as a lost connection is back. */
export function useCheckIn(competitionId: string, isActive: boolean): { isOffline: boolean } {
  const isOnline = useConnectionStore((state) => state.isOnline);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (!isActive || !isOnline) return;
    async function sendCheckIn(): Promise<void> {
      const event = await api
        .post<CheckInEvent>(`/competitions/${competitionId}/manifest/check-in`)
        .catch(() => null);
      setHasFailed(event === null);
      if (event) receiveManifestEvent(competitionId, event);
    }
    return startBackgroundInterval(() => void sendCheckIn(), CHECK_IN_INTERVAL_MS);
  }, [competitionId, isActive, isOnline]);
  return { isOffline: isActive && (hasFailed || !isOnline) };
}
