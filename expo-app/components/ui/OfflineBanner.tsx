import type { VenueZone } from '@loadcall/shared/time/venueTime';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_HEADER_TEXT_SCALE } from '@/constants/typography';
import { CompetitionContext } from '@/hooks/competition/useCompetition';
import { useFormat } from '@/hooks/ui/useFormat';
import { useClockStore } from '@/store/clockStore';
import { useConnectionStore } from '@/store/connectionStore';
import { Banner } from './Banner';
import { IsInsideBodyContext } from './bodyLayout';

interface OfflineBannerProps {
  /** A query's `dataUpdatedAt`, which is on the device's clock. */
  updatedAtMs: number;
  /** Defaults to the zone of the current competition, or else the device's. */
  zone?: VenueZone;
}

function getDeviceZone(epochMs: number): VenueZone {
  return [{ startsAtMs: 0, offsetMinutes: -new Date(epochMs).getTimezoneOffset(), label: '' }];
}

/** Renders nothing while the server answers. */
export function OfflineBanner({ updatedAtMs, zone }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const offsetMs = useClockStore((state) => state.offsetMs);
  if (isOnline) return null;

  const displayZone = zone ?? use(CompetitionContext)?.zone ?? getDeviceZone(updatedAtMs);
  const message = t('states.offline', { time: formatTimestamp(updatedAtMs + offsetMs, displayZone) });
  if (use(IsInsideBodyContext)) return <Banner icon="cloud-offline" message={message} />;
  return (
    <View className="px-4 pt-3 md:px-6">
      <Banner icon="cloud-offline" message={message} maxScale={MAX_HEADER_TEXT_SCALE} />
    </View>
  );
}
