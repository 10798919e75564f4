import type { Competition } from '@loadcall/shared/models/competition';
import type { Load } from '@loadcall/shared/models/manifest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getCountdownMode, useManifest } from '@/hooks/manifest/useManifest';
import { useFormat } from '@/hooks/ui/useFormat';
import { formatTeams } from '@/utils/manifest/loadText';
import { CardWarnings } from './CardWarnings';
import { LoadHeading } from './LoadHeading';

interface LoadLinkCardProps {
  competition: Competition;
  selectLoad: (loads: Load[]) => Load | null | undefined;
  title?: string;
}

/** One load on another screen, as a link to the manifest. Renders nothing when no load is selected. */
export function LoadLinkCard({ competition, selectLoad, title }: LoadLinkCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const liveManifest = useManifest(competition, competition.hasAircraft);
  const load = selectLoad(liveManifest.manifest?.loads ?? []);
  if (!load) return null;
  const { zone } = competition;
  const subtitle =
    load.status === 'planned'
      ? t('manifest.call', { time: formatTimestamp(load.callTime, zone) })
      : formatTeams(t, load.slots);
  return (
    <Card href={`/competitions/${competition.id}/manifest`} className="gap-3">
      {title ? (
        <Text variant="label" tone="accent">
          {title}
        </Text>
      ) : null}
      <CardWarnings liveManifest={liveManifest} zone={zone} />
      <LoadHeading
        load={load}
        zone={zone}
        countdownMode={getCountdownMode(liveManifest)}
        subtitle={subtitle}
      />
    </Card>
  );
}
