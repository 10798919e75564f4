import type { Competition } from '@loadcall/shared/models/competition';
import type { Manifest } from '@loadcall/shared/models/manifest';
import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showAlert } from '@/services/alerts/alerts';

const SCREENS_WITH_HOLD_BANNER = ['manifest', 'board', 'organise/manifest'];

/** Alerts the start and the end of a hold. The first manifest is the baseline and causes no alert. */
export function useHoldAlerts({ id, name }: Competition, manifest: Manifest | undefined): void {
  const { t } = useTranslation();
  const pathname = usePathname();
  const wasOnHold = useRef<boolean | null>(null);
  useEffect(() => {
    if (!manifest) return;
    const isOnHold = manifest.hold !== null;
    const hasChanged = wasOnHold.current !== null && wasOnHold.current !== isOnHold;
    wasOnHold.current = isOnHold;
    if (!hasChanged) return;
    void showAlert(t, {
      id: `hold:${id}:${manifest.revision}`,
      kind: 'hold',
      title: manifest.hold ? t(`manifest.holdMessages.${manifest.hold.reason}`) : t('alerts.holdEnded'),
      body: name,
      path: `/competitions/${id}/manifest`,
      isOnScreen: SCREENS_WITH_HOLD_BANNER.some((screen) => pathname === `/competitions/${id}/${screen}`),
    });
  }, [manifest, id, name, pathname, t]);
}
