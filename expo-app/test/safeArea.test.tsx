import { expect, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/ui/useLayout';

test('the content width of a phone in landscape excludes the rail and the cutouts', () => {
  const landscape = { width: 852, height: 393, scale: 3, fontScale: 1 };
  const insets = { top: 0, right: 59, bottom: 21, left: 59 };
  Dimensions.set({ window: landscape, screen: landscape });

  const { result } = renderHook(useLayout, {
    wrapper: ({ children }) => <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>,
  });

  expect(result.current.contentWidth + result.current.railWidth).toBe(734);
});
