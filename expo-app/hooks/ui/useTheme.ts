import { useColorScheme } from 'react-native';
import tokens from '@/constants/tokens.json';
import { useSettingsStore } from '@/store/settingsStore';

type ThemeName = keyof typeof tokens;
export type ColorName = keyof typeof tokens.dark;

export function useThemeName(): ThemeName {
  const setting = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme();
  if (setting === 'dark' || setting === 'light') return setting;
  return systemScheme === 'light' ? 'light' : 'dark';
}

/** The theme's colors, for props that take no class name. */
export function useColors(): Record<ColorName, string> {
  return tokens[useThemeName()];
}
