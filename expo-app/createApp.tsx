import './global.css';
import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ComponentType, ReactElement } from 'react';
import { AppProvider } from '@/components/navigation/AppProvider';
import { enableKeyboardControls } from '@/components/ui/keyboardControls';
import type { AppServices } from '@/hooks/useServices';
import { registerFonts } from '@/services/fonts';

/** Builds the root component around `services`, which each entry point chooses. */
export function createApp(
  services: AppServices,
  routeContext: ComponentProps<typeof ExpoRoot>['context'],
): ComponentType {
  registerFonts();
  enableKeyboardControls();
  return function App(): ReactElement {
    return (
      <AppProvider services={services}>
        <ExpoRoot context={routeContext} />
      </AppProvider>
    );
  };
}
