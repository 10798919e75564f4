import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '@/hooks/ui/useTheme';

/** Pull to refresh on phones. The indicator shows until the promise of `onRefresh` settles. */
export function useRefreshControl(onRefresh?: () => unknown): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;

  function handleRefresh(): void {
    setIsRefreshing(true);
    void Promise.resolve(onRefresh?.()).finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
