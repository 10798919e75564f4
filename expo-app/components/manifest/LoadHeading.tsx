import type { Load } from '@loadcall/shared/models/manifest';
import type { VenueZone } from '@loadcall/shared/time/venueTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { CountdownMode } from '@/hooks/manifest/useManifest';
import { useLayout } from '@/hooks/ui/useLayout';
import { formatCall } from '@/utils/manifest/loadText';
import { joinDetails } from '@/utils/text/bidi';
import { Countdown } from './Countdown';
import { STATUS_STYLES } from './loadStyles';
import { PreviousCallTime } from './PreviousCallTime';

interface LoadHeadingProps {
  load: Load;
  zone: VenueZone;
  countdownMode: CountdownMode;
  /** Replaces the call time and the number of jumpers. */
  subtitle?: string;
}

export function LoadHeading({ load, zone, countdownMode, subtitle }: LoadHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const jumperCount = t('manifest.jumperCount', { count: load.slots.length });
  return (
    <View className={isLargeText ? 'items-start gap-2' : 'flex-row items-center gap-2'}>
      <View className={isLargeText ? 'max-w-full' : 'me-1 min-w-11 items-center'}>
        <Text variant="label" tone="muted">
          {t('manifest.load')}
        </Text>
        <Text variant="number" tone={load.status === 'cancelled' ? 'muted' : 'foreground'}>
          {load.number}
        </Text>
      </View>
      <View className={isLargeText ? 'w-full gap-2' : 'flex-1 gap-0.5'}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text weight="bold">{load.aircraft}</Text>
          <Chip label={t(`manifest.statuses.${load.status}`)} {...STATUS_STYLES[load.status]} />
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="caption" tone="muted">
            {subtitle ?? joinDetails(formatCall(t, load, zone), jumperCount)}
          </Text>
          {load.status === 'planned' && <Countdown load={load} mode={countdownMode} />}
        </View>
        <PreviousCallTime load={load} zone={zone} />
        {load.cancelReason ? (
          <Text variant="caption" tone="danger">
            {load.cancelReason}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
