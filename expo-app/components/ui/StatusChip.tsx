import type { TimeRange } from '@loadcall/shared/time/status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStatus } from '@/hooks/time/useClock';
import { Chip } from './Chip';
import { Pulse } from './motion/Pulse';

const STATUS_TONES = { upcoming: 'info', live: 'danger', ended: 'muted' } as const;

export function LiveDot(): ReactElement {
  return (
    <Pulse>
      <View className="h-2 w-2 rounded-full bg-danger" />
    </Pulse>
  );
}

/** Upcoming, Live or Ended, which changes with the server's clock. */
export function StatusChip({ range, maxScale }: { range: TimeRange; maxScale?: number }): ReactElement {
  const { t } = useTranslation();
  const status = useStatus(range);
  return (
    <Chip
      label={t(`status.${status}`)}
      tone={STATUS_TONES[status]}
      leading={status === 'live' && <LiveDot />}
      maxScale={maxScale}
    />
  );
}
