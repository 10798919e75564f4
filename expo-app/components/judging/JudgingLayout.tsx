import { useEffect, type ReactElement } from 'react';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { startScoreSync } from '@/services/scoreSync';

export function JudgingLayout(): ReactElement {
  useEffect(startScoreSync, []);
  return <ScreenStack />;
}
