import type { WeatherPoint } from '@loadcall/shared/models/weather';
import { getVenueDate, getZoneLabel } from '@loadcall/shared/time/venueTime';
import { isOverWindLimit } from '@loadcall/shared/weather/conditions';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useFormat } from '@/hooks/ui/useFormat';
import { useLayout } from '@/hooks/ui/useLayout';
import { useWeatherFormat } from '@/hooks/weather/useWeatherFormat';
import { HourlyColumns, HourlyRow } from './HourlyRow';

const MIN_TABLE_WIDTH = 350;

function renderHeading(label: string): ReactElement {
  return (
    <Text variant="small" tone="muted" className="shrink">
      {label}
    </Text>
  );
}

interface HourlyListProps {
  points: WeatherPoint[];
  windLimitMs: number | null;
  nowMs: number;
}

export function HourlyList({ points, windLimitMs, nowMs }: HourlyListProps): ReactElement {
  const { t } = useTranslation();
  const { zone } = useCompetition();
  const { formatDay } = useFormat();
  const { temperatureUnitLabel, windUnitLabel } = useWeatherFormat();
  const { contentWidth, textScale } = useLayout();
  const isStacked = contentWidth < MIN_TABLE_WIDTH * textScale;
  return (
    <Card isPadded={false}>
      <View className="gap-3 px-4 pb-3 pt-4">
        <SectionLabel
          label={t('weather.hourly')}
          trailing={
            <Text variant="caption" tone="muted">
              {windUnitLabel}
            </Text>
          }
        />
        {!isStacked && (
          <View aria-hidden>
            <HourlyColumns
              time={renderHeading(getZoneLabel(nowMs, zone))}
              temperature={renderHeading(temperatureUnitLabel)}
              wind={renderHeading(t('weather.wind'))}
              gusts={renderHeading(t('weather.gusts'))}
              cloud={<Icon name="cloudy" size={16} tone="muted" />}
              precipitation={renderHeading(t('weather.units.mm'))}
            />
          </View>
        )}
      </View>
      {points.map((point, index) => {
        const date = getVenueDate(point.time, zone);
        const isNewDay = date !== getVenueDate(points[index - 1]?.time ?? nowMs, zone);
        return (
          <Fragment key={point.time}>
            {isNewDay && (
              <View className="bg-raised px-4 py-1.5">
                <Text variant="small" weight="bold" tone="muted">
                  {formatDay(date, 'long')}
                </Text>
              </View>
            )}
            <HourlyRow
              point={point}
              isOverLimit={isOverWindLimit(point, windLimitMs)}
              isStacked={isStacked}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}
