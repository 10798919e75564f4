import { LANGUAGES } from '@loadcall/shared/constants/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Option } from '@/components/ui/option';
import { Select } from '@/components/ui/Select';
import { LANGUAGE_NAMES } from '@/constants/languageNames';
import { loadCatalogue, resolveLanguage } from '@/services/i18n/language';
import { useSettingsStore, type Settings } from '@/store/settingsStore';
import { showToast } from '@/store/toastStore';

export function LanguageSelect(): ReactElement {
  const { t } = useTranslation();
  const selectedLanguage = useSettingsStore((settings) => settings.language);
  const options: Option<Settings['language']>[] = [
    { value: 'system', label: t('settings.deviceLanguage') },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];

  async function selectLanguage(language: Settings['language']): Promise<void> {
    try {
      await loadCatalogue(resolveLanguage(language));
      useSettingsStore.setState({ language });
    } catch {
      showToast({ tone: 'danger', message: t('errors.offline') });
    }
  }

  return (
    <Select
      label={t('settings.language')}
      hint={Platform.OS === 'web' ? undefined : t('settings.languageRestart')}
      options={options}
      value={selectedLanguage}
      onChange={selectLanguage}
    />
  );
}
