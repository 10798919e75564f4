import type { WeatherPoint } from '@loadcall/shared/models/weather';
import { getVenueTime } from '@loadcall/shared/time/venueTime';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWeatherFormat } from '@/hooks/weather/useWeatherFormat';
import { joinDetails } from '@/utils/text/bidi';
import { SYMBOL_STYLES } from './symbolStyles';
import { WindArrow } from './WindArrow';

type HourlyColumnsProps = Record<
  'time' | 'temperature' | 'wind' | 'gusts' | 'cloud' | 'precipitation',
  ReactNode
>;

/** The columns that the rows and their header share. */
export function HourlyColumns({
  time,
  temperature,
  wind,
  gusts,
  cloud,
  precipitation,
}: HourlyColumnsProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-[10]">{time}</View>
      <View className="flex-[11] flex-row items-center justify-end gap-1.5">{temperature}</View>
      <View className="flex-[13] flex-row items-center justify-end gap-1">{wind}</View>
      <View className="flex-[12] flex-row items-center justify-end gap-1">{gusts}</View>
      <View className="flex-[10] items-end">{cloud}</View>
      <View className="flex-[7] items-end">{precipitation}</View>
    </View>
  );
}

interface HourlyRowProps {
  point: WeatherPoint;
  isOverLimit: boolean;
  /** Shows a sentence in place of the columns. */
  isStacked: boolean;
}

export function HourlyRow({ point, isOverLimit, isStacked }: HourlyRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const format = useWeatherFormat();
  const time = getVenueTime(point.time, useCompetition().zone);
  const symbolStyle = point.symbol && SYMBOL_STYLES[point.symbol];
  const description = joinDetails(
    isOverLimit && t('weather.overLimit'),
    symbolStyle?.labelKey && t(symbolStyle.labelKey),
    format.describeWind(point),
    format.describeSky(point),
  );
  const timeText = (
    <Text weight="bold" isTabular>
      {time}
    </Text>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails(time, description)}
      className={`border-t border-border px-4 py-3 ${isOverLimit ? 'bg-danger-tint' : ''}`}
    >
      {isStacked ? (
        <>
          {timeText}
          <Text variant="caption">{description}</Text>
        </>
      ) : (
        <HourlyColumns
          time={timeText}
          temperature={
            <>
              {symbolStyle && <Icon name={symbolStyle.name} tone={symbolStyle.tone} size={18} />}
              <Text isTabular>{format.formatTemperatureValue(point.tempC)}°</Text>
            </>
          }
          wind={
            <>
              <WindArrow windFromDeg={point.windFromDeg} />
              <Text weight="bold" isTabular>
                {format.formatSpeedValue(point.windMs)}
              </Text>
            </>
          }
          gusts={
            <>
              {isOverLimit && <Icon name="warning" size={14} tone="danger" />}
              <Text tone={isOverLimit ? 'danger' : 'foreground'} isTabular>
                {point.gustMs === null ? '–' : format.formatSpeedValue(point.gustMs)}
              </Text>
            </>
          }
          cloud={
            <Text variant="caption" tone="muted" isTabular>
              {format.formatCloudCover(point.cloudPct)}
            </Text>
          }
          precipitation={
            <Text variant="caption" tone={point.precipMm ? 'info' : 'muted'} isTabular>
              {point.precipMm === null ? '–' : formatNumber(point.precipMm)}
            </Text>
          }
        />
      )}
    </View>
  );
}
