import { findCurrentLoad, isAwaitingTakeoff } from '@loadcall/shared/manifest/loadOrder';
import { findStarredCall, type Call } from '@loadcall/shared/manifest/nextCall';
import type { Load } from '@loadcall/shared/models/manifest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCompetition } from '@/hooks/competition/useCompetition';
import type { CountdownMode } from '@/hooks/manifest/useManifest';
import { useLayout } from '@/hooks/ui/useLayout';
import { useFollowStore } from '@/store/followStore';
import { CallCard } from './CallCard';

interface FollowerPanelProps {
  loads: Load[];
  nextCall: Call | null;
  countdownMode: CountdownMode;
}

export function FollowerPanel({ loads, nextCall, countdownMode }: FollowerPanelProps): ReactElement {
  const { t } = useTranslation();
  const { hasSidePanel } = useLayout();
  const competition = useCompetition();
  const hasStars = useFollowStore(({ starredIds }) =>
    loads.some((load) => findStarredCall(load, starredIds)),
  );
  const canStar = loads.some(
    (load) => isAwaitingTakeoff(load) && load.slots.some((slot) => slot.athleteId ?? slot.teamId),
  );
  return (
    <>
      {nextCall && <CallCard competition={competition} call={nextCall} countdownMode={countdownMode} />}
      {canStar && !hasStars && (
        <Banner tone="muted" icon="star-outline" isAnnounced={false} message={t('manifest.starHint')} />
      )}
      {loads.length > 0 && !findCurrentLoad(loads) && (
        <Banner tone="muted" isAnnounced={false} message={t('manifest.noOpenLoads')} />
      )}
      {hasSidePanel && (
        <RowGroup>
          <ListRow
            icon="tv-outline"
            title={t('hangarBoard.title')}
            href={`/competitions/${competition.id}/board`}
          />
        </RowGroup>
      )}
    </>
  );
}
