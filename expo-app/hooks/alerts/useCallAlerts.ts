import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import { listCallAlerts, type CallAlert } from '@loadcall/shared/messaging/callAlerts';
import type { Competition } from '@loadcall/shared/models/competition';
import type { Manifest } from '@loadcall/shared/models/manifest';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsInBackground } from '@/hooks/device/useIsInBackground';
import { useNow } from '@/hooks/time/useClock';
import { useFormat } from '@/hooks/ui/useFormat';
import { showAlert } from '@/services/alerts/alerts';
import { useFollowStore } from '@/store/followStore';
import { joinDetails } from '@/utils/text/bidi';

function getCallTitle(t: TFunction, { load: { number, status }, minutesUntilCall }: CallAlert): string {
  if (status === 'boarding') return t('alerts.callBoarding', { number });
  if (minutesUntilCall === 0) return t('alerts.callDue', { number });
  return t('alerts.callSoon', { number, minutes: minutesUntilCall });
}

/** Alerts the calls of starred teams and athletes. Pass no `manifest` while it is stale. */
export function useCallAlerts({ id, zone }: Competition, manifest: Manifest | undefined): void {
  const { t } = useTranslation();
  const { formatZonedTime } = useFormat();
  const starredIds = useFollowStore((state) => state.starredIds);
  const nowMs = useNow(MINUTE_MS);
  // A call that could not be shown in the background is shown on the user's return.
  const isInBackground = useIsInBackground();
  useEffect(() => {
    if (!manifest) return;
    for (const call of listCallAlerts(manifest, starredIds, nowMs)) {
      const { callTime, aircraft } = call.load;
      void showAlert(t, {
        id: call.id,
        kind: 'call',
        title: getCallTitle(t, call),
        body: joinDetails(call.starredName, aircraft, formatZonedTime(callTime, zone)),
        path: `/competitions/${id}/manifest`,
      });
    }
  }, [manifest, starredIds, nowMs, isInBackground, id, zone, t, formatZonedTime]);
}
