import './pluralRules';
import { LANGUAGES, type Language } from '@loadcall/shared/constants/languages';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import english from '@/locales/en.json';
import { useLanguageStore } from '@/store/languageStore';
import { useSettingsStore } from '@/store/settingsStore';
import { isolateText, markDirection } from '@/utils/text/bidi';
import { CATALOGUE_LOADERS } from './catalogues';
import { applyDirection } from './direction';

i18next.use(initReactI18next).use({ type: 'postProcessor', name: 'direction', process: markDirection });
void i18next.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React escapes markup. The hook is used to keep a Latin name or a time in order inside Arabic text.
  interpolation: { escape: isolateText },
  postProcess: 'direction',
});

function getBaseLanguage(languageTag: string): string {
  const [code = ''] = languageTag.toLowerCase().split('-');
  // Android before 15 reports Indonesian under its former code.
  return code === 'in' ? 'id' : code;
}

/** The first of `languageTags` that the app has, or English. */
export function matchLanguage(languageTags: string[]): Language {
  const matches = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => getBaseLanguage(language) === getBaseLanguage(tag)),
  );
  return matches[0] ?? 'en';
}

export function resolveLanguage(setting: string): Language {
  return matchLanguage([setting, ...getLocales().map(({ languageTag }) => languageTag)]);
}

/** Rejects on the web when the catalogue is not cached and the server does not answer. */
export async function loadCatalogue(language: Language): Promise<void> {
  if (language === 'en' || i18next.hasResourceBundle(language, 'translation')) return;
  const catalogue = await CATALOGUE_LOADERS[language]();
  i18next.addResourceBundle(language, 'translation', catalogue.default);
}

/** Switches to the language of the settings. A catalogue that cannot be loaded leaves the current one. */
export async function applyLanguageSetting(): Promise<void> {
  const setting = useSettingsStore.getState().language;
  const language = resolveLanguage(setting);
  try {
    await loadCatalogue(language);
  } catch {
    return;
  }
  if (useSettingsStore.getState().language !== setting) return;
  const isRtl = language === 'ar';
  useLanguageStore.setState({ language, isRtl });
  await i18next.changeLanguage(language);
  await applyDirection(language, isRtl);
}
