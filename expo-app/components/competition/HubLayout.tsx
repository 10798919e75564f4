import { canOpenSection } from '@loadcall/shared/access/viewer';
import { SECTIONS } from '@loadcall/shared/constants/competition';
import { Navigator } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ReservedState } from '@/components/access/ReservedState';
import { ErrorBoundary } from '@/components/navigation/ErrorBoundary';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useViewerStore } from '@/store/viewerStore';
import { HubHeader } from './HubHeader';

function Hub(): ReactElement {
  const competition = useCompetition();
  const { state } = Navigator.useContext();
  const section = SECTIONS.find((name) => name === state.routes[state.index]?.name);
  const isLocked = useViewerStore(
    (viewer) => section !== undefined && !canOpenSection(viewer, competition, section),
  );
  return (
    <View className="flex-1 bg-page">
      <HubHeader section={section} />
      {section && isLocked ? (
        <ReservedState section={section} />
      ) : (
        <ErrorBoundary key={section}>
          <Navigator.Slot />
        </ErrorBoundary>
      )}
    </View>
  );
}

export function HubLayout(): ReactElement {
  return (
    <Navigator>
      <Hub />
    </Navigator>
  );
}
