import type { Language } from '@loadcall/shared/constants/languages';
import { createPersistedStore } from './persistedStore';

export const THEMES = ['system', 'dark', 'light'] as const;
export const WIND_UNITS = ['ms', 'kt', 'kmh', 'mph'] as const;
export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;
/** The largest accessibility text size of iOS. */
export const MAX_TEXT_SCALE = 3.1;

export type WindUnit = (typeof WIND_UNITS)[number];
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export interface Settings {
  language: Language | 'system';
  theme: (typeof THEMES)[number];
  /** Text is scaled by this or by the system's text size, whichever is larger. */
  textScale: number;
  windUnit: WindUnit;
  temperatureUnit: TemperatureUnit;
}

export const useSettingsStore = createPersistedStore<Settings>('settings', {
  language: 'system',
  theme: 'system',
  textScale: 1,
  windUnit: 'ms',
  temperatureUnit: 'celsius',
});
