import type { WeatherPoint } from '@loadcall/shared/models/weather';
import { getPeakSpeedMs } from '@loadcall/shared/weather/conditions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/tones';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useFormat } from '@/hooks/ui/useFormat';
import { useColors } from '@/hooks/ui/useTheme';
import { useWeatherFormat } from '@/hooks/weather/useWeatherFormat';
import { GUST_DASHES, LIMIT_DASHES, PLOT_HEIGHT, WindPlot } from './WindPlot';

function LegendItem({ label, tone, dashes }: { label: string; tone: Tone; dashes?: string }): ReactElement {
  const colors = useColors();
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Svg aria-hidden width={21} height={4}>
        <Line
          x1={2}
          x2={19}
          y1={2}
          y2={2}
          stroke={colors[tone]}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray={dashes}
        />
      </Svg>
      <Text variant="small" tone="muted" className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** `points` must not be empty. The sentence above the plot and the hourly list are its text equivalent. */
export function WindChartCard({
  points,
  windLimitMs,
}: {
  points: WeatherPoint[];
  windLimitMs: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const { zone } = useCompetition();
  const { formatZonedTime } = useFormat();
  const format = useWeatherFormat();
  const [width, setWidth] = useState(0);
  const peak = points.reduce((strongest, point) =>
    getPeakSpeedMs(point) > getPeakSpeedMs(strongest) ? point : strongest,
  );
  return (
    <Card className="gap-2">
      <SectionLabel
        label={t('weather.chartTitle')}
        trailing={
          <Text variant="caption" tone="muted">
            {format.windUnitLabel}
          </Text>
        }
      />
      <Text weight="bold">
        {t('weather.peak', {
          time: formatZonedTime(peak.time, zone),
          speed: format.formatSpeed(getPeakSpeedMs(peak)),
        })}
      </Text>
      <View
        className="overflow-hidden"
        style={{ height: PLOT_HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <WindPlot points={points} windLimitMs={windLimitMs} width={width} />}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <LegendItem label={t('weather.wind')} tone="accent" />
        <LegendItem label={t('weather.gusts')} tone="info" dashes={GUST_DASHES} />
        {windLimitMs !== null && (
          <LegendItem label={format.formatLimit(windLimitMs)} tone="danger" dashes={LIMIT_DASHES} />
        )}
      </View>
    </Card>
  );
}
