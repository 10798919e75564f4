import type { ReactElement } from 'react';
import { DirectionView } from '@/components/ui/DirectionView';
import { Overlays } from '@/components/ui/Overlays';
import { ScreenStack } from './ScreenStack';

export function RootLayout(): ReactElement {
  return (
    <DirectionView className="flex-1 bg-page">
      <ScreenStack />
      <Overlays />
    </DirectionView>
  );
}
