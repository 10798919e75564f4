import { QueryClientProvider } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ServicesContext, type AppServices } from '@/hooks/api/useServices';
import { useApplyTheme } from '@/hooks/ui/useApplyTheme';
import { queryClient } from '@/services/api/queryClient';
import { startDataLayer } from '@/services/dataLayer';
import { loadLaunchPath } from '@/services/device/launch';
import { applyLanguageSetting, resolveLanguage } from '@/services/i18n/language';
import { useConnectionStore } from '@/store/connectionStore';
import { useLanguageStore } from '@/store/languageStore';
import { useSettingsStore } from '@/store/settingsStore';

/** On the web, the app starts in English when the catalogue of its language fails to download. */
function retryLanguage({ isOnline }: { isOnline: boolean }): void {
  const expectedLanguage = resolveLanguage(useSettingsStore.getState().language);
  if (isOnline && useLanguageStore.getState().language !== expectedLanguage) void applyLanguageSetting();
}

/** Renders `children` once the device's stored data and the language have loaded. */
export function AppProvider({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}): ReactElement | null {
  const [isDataReady, setIsDataReady] = useState(false);
  const [isLanguageReady, setIsLanguageReady] = useState(false);
  const languageSetting = useSettingsStore((settings) => settings.language);
  const deviceLanguageTag = useLocales()[0].languageTag;
  useApplyTheme();

  useEffect(() => {
    const startup = startDataLayer(services);
    void Promise.all([startup, loadLaunchPath()]).then(() => setIsDataReady(true));
    return () => void startup.then((stopDataLayer) => stopDataLayer());
  }, [services]);

  useEffect(() => {
    if (isDataReady) void applyLanguageSetting().finally(() => setIsLanguageReady(true));
  }, [isDataReady, languageSetting, deviceLanguageTag]);

  useEffect(
    () => (isLanguageReady ? useConnectionStore.subscribe(retryLanguage) : undefined),
    [isLanguageReady],
  );

  if (!isLanguageReady) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
