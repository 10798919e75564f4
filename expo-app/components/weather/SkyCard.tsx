import type { WeatherPoint } from '@loadcall/shared/models/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/tones';
import { useWeatherFormat } from '@/hooks/weather/useWeatherFormat';

function Quantity({
  icon,
  tone,
  label,
  value,
}: {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
}): ReactElement {
  return (
    <View className="max-w-full grow gap-1">
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={18} tone={tone} />
        <Text variant="heading" className="shrink">
          {value}
        </Text>
      </View>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

export function SkyCard({ point }: { point: WeatherPoint }): ReactElement {
  const { t } = useTranslation();
  const format = useWeatherFormat();
  return (
    <Card className="flex-row flex-wrap gap-3" label={format.describeSky(point)}>
      <Quantity
        icon="thermometer"
        tone="warning"
        label={t('weather.temperature')}
        value={format.formatTemperature(point.tempC)}
      />
      <Quantity
        icon="cloudy"
        tone="muted"
        label={t('weather.cloud')}
        value={format.formatCloudCover(point.cloudPct)}
      />
      <Quantity
        icon="water"
        tone="info"
        label={t('weather.precipitation')}
        value={point.precipMm === null ? '–' : format.formatPrecipitation(point.precipMm)}
      />
    </Card>
  );
}
