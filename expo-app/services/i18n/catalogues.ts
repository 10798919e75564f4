import type { Language } from '@loadcall/shared/constants/languages';

/** On the web each catalogue is a script of its own. English is the fallback and is always loaded. */
export const CATALOGUE_LOADERS: Record<Exclude<Language, 'en'>, () => Promise<{ default: object }>> = {
  ar: () => import('@/locales/ar.json'),
  bg: () => import('@/locales/bg.json'),
  cs: () => import('@/locales/cs.json'),
  de: () => import('@/locales/de.json'),
  el: () => import('@/locales/el.json'),
  es: () => import('@/locales/es.json'),
  fr: () => import('@/locales/fr.json'),
  hr: () => import('@/locales/hr.json'),
  hu: () => import('@/locales/hu.json'),
  id: () => import('@/locales/id.json'),
  it: () => import('@/locales/it.json'),
  ko: () => import('@/locales/ko.json'),
  nl: () => import('@/locales/nl.json'),
  pl: () => import('@/locales/pl.json'),
  pt: () => import('@/locales/pt.json'),
  ro: () => import('@/locales/ro.json'),
  ru: () => import('@/locales/ru.json'),
  sk: () => import('@/locales/sk.json'),
  sl: () => import('@/locales/sl.json'),
  sv: () => import('@/locales/sv.json'),
  tr: () => import('@/locales/tr.json'),
  uk: () => import('@/locales/uk.json'),
  'zh-Hans': () => import('@/locales/zh-Hans.json'),
};
