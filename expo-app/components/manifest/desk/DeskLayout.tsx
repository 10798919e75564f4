import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { PendingState } from '@/components/ui/PendingState';
import { Screen } from '@/components/ui/Screen';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useScreenAwake } from '@/hooks/device/useScreenAwake';
import { useCheckIn } from '@/hooks/manifest/useCheckIn';
import { DeskContext } from '@/hooks/manifest/useDeskData';
import { getCountdownMode, useManifest } from '@/hooks/manifest/useManifest';
import { ManifestClosed } from '../ManifestClosed';
import { OfflineAlarm } from './OfflineAlarm';

/** Checks in and keeps the screen awake for as long as any of the desk's screens is shown. */
export function DeskLayout(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const liveManifest = useManifest(competition);
  const { manifest, query, isClosed } = liveManifest;
  const isActive = useIsFocused() && manifest !== undefined;
  const { isOffline } = useCheckIn(competition.id, isActive);
  useScreenAwake(isActive);

  if (!manifest) {
    return (
      <Screen title={t('manifestDesk.title')} backHref={`/competitions/${competition.id}/organise`}>
        {isClosed ? <ManifestClosed /> : <PendingState query={query} />}
      </Screen>
    );
  }
  return (
    <DeskContext value={{ manifest, countdownMode: getCountdownMode(liveManifest) }}>
      <ScreenStack />
      {isOffline && <OfflineAlarm />}
    </DeskContext>
  );
}
