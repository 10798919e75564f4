import { findCurrentLoad, isAwaitingTakeoff } from '@loadcall/shared/manifest/loadOrder';
import { findNextCall } from '@loadcall/shared/manifest/nextCall';
import type { Load } from '@loadcall/shared/models/manifest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryView } from '@/components/ui/QueryView';
import { MAX_HEADER_TEXT_SCALE } from '@/constants/typography';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { getCountdownMode, useManifest } from '@/hooks/manifest/useManifest';
import { useManifestWarnings } from '@/hooks/manifest/useManifestWarnings';
import { useFollowStore } from '@/store/followStore';
import { FollowerLoadCard } from './FollowerLoadCard';
import { FollowerPanel } from './FollowerPanel';
import { LoadList } from './LoadList';
import { ManifestClosed } from './ManifestClosed';

export function ManifestScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const starredIds = useFollowStore((state) => state.starredIds);
  const liveManifest = useManifest(competition);
  const warnings = useManifestWarnings(liveManifest, competition.zone);
  if (liveManifest.isClosed) return <ManifestClosed />;

  const countdownMode = getCountdownMode(liveManifest);
  const waitingLoads = liveManifest.manifest?.loads.filter(isAwaitingTakeoff) ?? [];
  const nextCall = findNextCall(waitingLoads, starredIds);
  const nextDeparture = findCurrentLoad(waitingLoads);

  function isInitiallyExpanded(load: Load): boolean {
    return load.status === 'boarding' || load === nextDeparture || load === nextCall?.load;
  }

  return (
    <QueryView query={liveManifest.query} hasOfflineBanner={false}>
      {(manifest) => (
        <>
          {warnings.map(({ kind, ...warning }) => (
            <View key={kind} className="px-4 pt-3 md:px-6">
              <Banner {...warning} maxScale={MAX_HEADER_TEXT_SCALE} />
            </View>
          ))}
          <LoadList
            manifest={manifest}
            countdownMode={countdownMode}
            isInitiallyExpanded={isInitiallyExpanded}
            renderCard={(cardProps) => <FollowerLoadCard {...cardProps} />}
            panel={
              <>
                <OfflineBanner updatedAtMs={liveManifest.query.dataUpdatedAt} />
                <FollowerPanel loads={manifest.loads} nextCall={nextCall} countdownMode={countdownMode} />
              </>
            }
            empty={
              <EmptyState
                icon="airplane"
                title={t('manifest.empty')}
                message={t('manifest.emptyMessage')}
                action={{
                  label: t('sections.schedule'),
                  variant: 'secondary',
                  href: `/competitions/${competition.id}/schedule`,
                }}
              />
            }
          />
        </>
      )}
    </QueryView>
  );
}
