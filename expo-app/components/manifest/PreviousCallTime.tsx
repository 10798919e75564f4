import { isAwaitingTakeoff } from '@loadcall/shared/manifest/loadOrder';
import type { Load } from '@loadcall/shared/models/manifest';
import type { VenueZone } from '@loadcall/shared/time/venueTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type TextProps } from '@/components/ui/Text';
import { useFormat } from '@/hooks/ui/useFormat';

interface PreviousCallTimeProps extends TextProps {
  load: Load;
  zone: VenueZone;
}

export function PreviousCallTime({ load, zone, ...textProps }: PreviousCallTimeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  if (!load.previousCallTime || !isAwaitingTakeoff(load)) return null;
  return (
    <Text variant="caption" weight="medium" tone="warning" {...textProps}>
      {t('manifest.previousCall', { time: formatTimestamp(load.previousCallTime, zone) })}
    </Text>
  );
}
