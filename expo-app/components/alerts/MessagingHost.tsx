import type { Competition } from '@loadcall/shared/models/competition';
import { getStatus } from '@loadcall/shared/time/status';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useAlertTopics } from '@/hooks/alerts/useAlertTopics';
import { useCallAlerts } from '@/hooks/alerts/useCallAlerts';
import { useDeviceRegistration } from '@/hooks/alerts/useDeviceRegistration';
import { useHoldAlerts } from '@/hooks/alerts/useHoldAlerts';
import { usePermissionPrompt } from '@/hooks/alerts/usePermissionPrompt';
import { usePushAlerts } from '@/hooks/alerts/usePushAlerts';
import { useCompetitionQuery } from '@/hooks/api/useRecords';
import { useJoinedCompetitions } from '@/hooks/competition/useJoinedCompetitions';
import { useManifest } from '@/hooks/manifest/useManifest';
import { useClockValue } from '@/hooks/time/useClock';
import { localNotifier } from '@/services/alerts/localNotifier';
import type { PushGateway } from '@/services/alerts/pushGateway';
import { startOutbox } from '@/services/outbox/outbox';

function ManifestAlerts({ competition }: { competition: Competition }): null {
  const { manifest, query, isFresh, isLinkDown } = useManifest(competition);
  // The copy from the device's storage may predate a hold.
  const receivedManifest = query.isFetchedAfterMount && query.isSuccess ? manifest : undefined;
  useHoldAlerts(competition, receivedManifest);
  useCallAlerts(competition, isFresh && !isLinkDown ? receivedManifest : undefined);
  return null;
}

function CompetitionAlerts({ competition }: { competition: Competition }): ReactNode {
  // Keeps the record current, so that a first aircraft or an early close applies on any screen.
  useCompetitionQuery(competition.id);
  useAlertTopics(competition);
  return competition.hasAircraft && <ManifestAlerts competition={competition} />;
}

/** Runs the outbox and the alerts of all joined competitions. It renders nothing. */
export function MessagingHost({ pushGateway }: { pushGateway: PushGateway }): ReactNode {
  const competitions = useJoinedCompetitions();
  const hasOpenCompetition = useClockValue((nowMs) =>
    competitions.some((competition) => getStatus(competition, nowMs) !== 'ended'),
  );
  useEffect(() => startOutbox(), []);
  useEffect(() => localNotifier.addPressListener((path) => router.navigate(path)), []);
  useDeviceRegistration(pushGateway, hasOpenCompetition);
  usePushAlerts(pushGateway, competitions);
  usePermissionPrompt();
  return competitions.map((competition) => (
    <CompetitionAlerts key={competition.id} competition={competition} />
  ));
}
