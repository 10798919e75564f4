import { Stack } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useColors } from '@/hooks/ui/useTheme';
import { ErrorBoundary } from './ErrorBoundary';

/** A stack whose screens draw their own header and fail one at a time. */
export function ScreenStack(props: Pick<ComponentProps<typeof Stack>, 'layout' | 'children'>): ReactElement {
  const colors = useColors();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      {...props}
    />
  );
}
