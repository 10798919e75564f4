import { findNextCall } from '@loadcall/shared/manifest/nextCall';
import type { Competition } from '@loadcall/shared/models/competition';
import type { ReactElement } from 'react';
import { getCountdownMode, useManifest } from '@/hooks/manifest/useManifest';
import { useFollowStore } from '@/store/followStore';
import { CallCard } from './CallCard';
import { CardWarnings } from './CardWarnings';

/** The next call of a starred team or athlete, as a link to the manifest. Renders nothing without one. */
export function NextCallCard({ competition }: { competition: Competition }): ReactElement | null {
  const starredIds = useFollowStore((state) => state.starredIds);
  const liveManifest = useManifest(competition, competition.hasAircraft && starredIds.length > 0);
  const call = findNextCall(liveManifest.manifest?.loads ?? [], starredIds);
  if (!call) return null;
  return (
    <CallCard
      competition={competition}
      call={call}
      countdownMode={getCountdownMode(liveManifest)}
      href={`/competitions/${competition.id}/manifest`}
    >
      <CardWarnings liveManifest={liveManifest} zone={competition.zone} />
    </CallCard>
  );
}
