import type { WindReading } from '@loadcall/shared/models/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWeatherFormat } from '@/hooks/weather/useWeatherFormat';
import { joinDetails } from '@/utils/text/bidi';
import { WindArrow } from './WindArrow';

interface ReadingListProps {
  readings: WindReading[];
  onRemove?: (reading: WindReading) => void;
}

export function ReadingList({ readings, onRemove }: ReadingListProps): ReactElement | null {
  const { t } = useTranslation();
  const { zone } = useCompetition();
  const { formatTimestamp } = useFormat();
  const format = useWeatherFormat();
  if (readings.length === 0) return null;
  return (
    <RowGroup>
      <View className="px-4 pb-3 pt-4">
        <SectionLabel label={t('weather.readings')} />
      </View>
      {readings.map((reading) => {
        const time = formatTimestamp(reading.measuredAt, zone);
        return (
          <ListRow
            key={reading.id}
            label={joinDetails(time, format.describeWind(reading))}
            leading={<WindArrow windFromDeg={reading.windFromDeg} />}
            title={format.formatSpeed(reading.windMs)}
            subtitle={joinDetails(
              reading.gustMs !== null &&
                t('weather.gustSpeed', { speed: format.formatSpeed(reading.gustMs) }),
              format.formatDirection(reading.windFromDeg),
            )}
            trailing={
              <Text variant="caption" tone="muted" isTabular>
                {time}
              </Text>
            }
            actions={
              onRemove && (
                <IconButton
                  icon="trash-outline"
                  tone="muted"
                  label={t('weather.removeReading', { time })}
                  onPress={() => onRemove(reading)}
                />
              )
            }
          />
        );
      })}
    </RowGroup>
  );
}
