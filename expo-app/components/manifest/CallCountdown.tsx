import { getMinutesUntilCall } from '@loadcall/shared/manifest/nextCall';
import type { Load } from '@loadcall/shared/models/manifest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { CountdownMode } from '@/hooks/manifest/useManifest';
import { useClockValue } from '@/hooks/time/useClock';
import { Countdown } from './Countdown';

const MAX_COUNTED_MINUTES = 119;
const WORD_FONT_SIZE = 26;

/** The big figure of the next-call card, or a word where there is nothing to count. */
export function CallCountdown({ load, mode }: { load: Load; mode: CountdownMode }): ReactElement {
  const { t } = useTranslation();
  const minuteCount = useClockValue((nowMs) => getMinutesUntilCall(load, nowMs));
  const isRunning = mode === 'running';
  if (load.status === 'boarding' && mode !== 'held') {
    return (
      <Text variant="title" size={WORD_FONT_SIZE} tone={isRunning ? 'success' : 'muted'}>
        {t('manifest.statuses.boarding')}
      </Text>
    );
  }
  if (mode === 'held' || minuteCount === 0 || minuteCount > MAX_COUNTED_MINUTES) {
    return <Countdown load={load} mode={mode} variant="title" size={WORD_FONT_SIZE} />;
  }
  return (
    <View className="max-w-full flex-row flex-wrap items-baseline gap-x-2">
      <Text variant="numberLarge" tone={isRunning ? 'foreground' : 'muted'}>
        {minuteCount}
      </Text>
      <Text variant="caption" tone="muted">
        {t('manifest.minuteUnit')}
      </Text>
    </View>
  );
}
