import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { useSettingsStore } from '@/store/settingsStore';
import { useColors, useThemeName } from './useTheme';

/** Passes the theme on to NativeWind and to the window behind the app. */
export function useApplyTheme(): void {
  const themeName = useThemeName();
  const pageColor = useColors().page;
  const followsSystem = useSettingsStore(({ theme }) => theme === 'system');
  // On a phone, an explicit scheme overrides Appearance, which then stops reporting the system's.
  const scheme = followsSystem && Platform.OS !== 'web' ? 'system' : themeName;
  useLayoutEffect(() => colorScheme.set(scheme), [scheme]);
  useLayoutEffect(() => void setBackgroundColorAsync(pageColor), [pageColor]);
}
