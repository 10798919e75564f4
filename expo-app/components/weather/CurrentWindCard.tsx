import type { WeatherPoint, WindReading } from '@loadcall/shared/models/weather';
import { isOverWindLimit } from '@loadcall/shared/weather/conditions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useClockValue } from '@/hooks/time/useClock';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWeatherFormat } from '@/hooks/weather/useWeatherFormat';
import { joinDetails } from '@/utils/text/bidi';
import { WindCompass } from './WindCompass';

interface CurrentWindCardProps {
  wind: WindReading | WeatherPoint;
  windLimitMs: number | null;
}

export function CurrentWindCard({ wind, windLimitMs }: CurrentWindCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useWeatherFormat();
  const { formatAge, formatZonedTime } = useFormat();
  const { zone } = useCompetition();
  const isMeasured = 'measuredAt' in wind;
  const age = useClockValue((nowMs) => isMeasured && formatAge(wind.measuredAt, nowMs));
  const time = formatZonedTime(isMeasured ? wind.measuredAt : wind.time, zone);
  const isOverLimit = isOverWindLimit(wind, windLimitMs);
  const sourceText = isMeasured ? t('weather.measured') : t('weather.forecast');
  const limitText = windLimitMs !== null && format.formatLimit(windLimitMs);
  return (
    <Card
      variant="highlight"
      tone={isOverLimit ? 'danger' : 'accent'}
      className="gap-3"
      label={joinDetails(
        sourceText,
        time,
        format.describeWind(wind),
        limitText,
        isOverLimit && t('weather.overLimit'),
      )}
    >
      <SectionLabel
        label={t('weather.now')}
        tone="accent"
        trailing={
          <Chip label={sourceText} tone={isMeasured ? 'info' : 'muted'} icon={isMeasured ? 'flag' : 'time'} />
        }
      />
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <View className="max-w-full gap-1">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="numberLarge">{format.formatSpeedValue(wind.windMs)}</Text>
            <Text tone="muted">{format.windUnitLabel}</Text>
          </View>
          {wind.gustMs !== null && (
            <Text weight="bold">{t('weather.gustSpeed', { speed: format.formatSpeed(wind.gustMs) })}</Text>
          )}
          <Text tone="muted">{format.formatDirection(wind.windFromDeg)}</Text>
        </View>
        <WindCompass windFromDeg={wind.windFromDeg} />
      </View>
      {isOverLimit && (
        <Chip label={t('weather.overLimit')} tone="danger" icon="warning" className="self-start" />
      )}
      <Text variant="caption" tone="muted">
        {joinDetails(time, age, limitText)}
      </Text>
    </Card>
  );
}
