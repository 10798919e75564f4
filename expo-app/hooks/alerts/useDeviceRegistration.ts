import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { PushGateway } from '@/services/alerts/pushGateway';
import { useConnectionStore } from '@/store/connectionStore';
import { getDeviceId } from '@/store/deviceStore';

/** Registers the device once per launch and language, and only while `isEnabled`. */
export function useDeviceRegistration(pushGateway: PushGateway, isEnabled: boolean): void {
  const { language } = useTranslation().i18n;
  const isOnline = useConnectionStore((state) => state.isOnline);
  const registeredLanguage = useRef<string | null>(null);
  useEffect(() => {
    if (!isEnabled || !isOnline || registeredLanguage.current === language) return;
    registeredLanguage.current = language;
    // The next reconnection tries again.
    pushGateway.register(getDeviceId()).catch(() => {
      registeredLanguage.current = null;
    });
  }, [pushGateway, isEnabled, isOnline, language]);
}
