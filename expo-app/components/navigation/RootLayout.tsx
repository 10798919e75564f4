import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ParticipantPrefetch } from '@/components/access/ParticipantPrefetch';
import { MessagingHost } from '@/components/alerts/MessagingHost';
import { SavedDocumentSync } from '@/components/documents/SavedDocumentSync';
import { DirectionView } from '@/components/ui/DirectionView';
import { Overlays } from '@/components/ui/Overlays';
import { useServices } from '@/hooks/api/useServices';
import { useThemeName } from '@/hooks/ui/useTheme';
import { AppFrame } from './AppFrame';
import { ErrorBoundary } from './ErrorBoundary';
import { MAIN_TABS } from './mainTabs';
import { ScreenStack } from './ScreenStack';

const STATUS_BAR_STYLES = { dark: 'light', light: 'dark' } as const;

export function RootLayout(): ReactElement {
  const { pushGateway } = useServices();
  const themeName = useThemeName();
  return (
    <DirectionView className="flex-1 bg-page">
      <StatusBar style={STATUS_BAR_STYLES[themeName]} />
      <ErrorBoundary>
        <ScreenStack layout={(props) => <AppFrame {...props} />}>
          {MAIN_TABS.map(({ routeName }) => (
            <Stack.Screen key={routeName} name={routeName} options={{ animation: 'none' }} />
          ))}
        </ScreenStack>
        <MessagingHost pushGateway={pushGateway} />
        <ParticipantPrefetch />
        <SavedDocumentSync />
      </ErrorBoundary>
      <Overlays />
    </DirectionView>
  );
}
