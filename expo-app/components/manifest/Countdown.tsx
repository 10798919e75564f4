import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import { getMinutesUntilCall } from '@loadcall/shared/manifest/nextCall';
import type { Load } from '@loadcall/shared/models/manifest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type TextProps } from '@/components/ui/Text';
import type { CountdownMode } from '@/hooks/manifest/useManifest';
import { useNow } from '@/hooks/time/useClock';
import { useFormat } from '@/hooks/ui/useFormat';
import { COUNTDOWN_TONES } from './loadStyles';

interface CountdownProps extends TextProps {
  load: Load;
  mode: CountdownMode;
}

export function Countdown({ load, mode, ...textProps }: CountdownProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const nowMs = useNow(MINUTE_MS);

  function formatCountdown(): string {
    if (mode === 'held') return t('manifest.onHold');
    const minuteCount = getMinutesUntilCall(load, nowMs);
    return minuteCount === 0 ? t('manifest.due') : formatRelativeTime(nowMs + minuteCount * MINUTE_MS, nowMs);
  }

  return (
    <Text variant="caption" weight="bold" tone={COUNTDOWN_TONES[mode]} isTabular {...textProps}>
      {formatCountdown()}
    </Text>
  );
}
