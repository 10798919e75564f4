import './global.css';
import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { AppProvider } from '@/components/navigation/AppProvider';
import { enableKeyboardControls } from '@/components/ui/keyboardControls';
import type { AppServices } from '@/hooks/api/useServices';
import { registerFonts } from '@/services/device/fonts';
import { routeContext } from './routeContext';

/** Builds the root component around `services`, which each entry point chooses. */
export function createApp(services: AppServices): ComponentType {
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
