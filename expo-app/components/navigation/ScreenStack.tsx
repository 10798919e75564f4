import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useColors } from '@/hooks/useTheme';

/** A stack whose screens draw their own header. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
      {children}
    </Stack>
  );
}
