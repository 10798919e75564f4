import { HOUR_MS } from '@loadcall/shared/constants/durations';
import type { WeatherPoint } from '@loadcall/shared/models/weather';
import { getVenueTime, toWallClock } from '@loadcall/shared/time/venueTime';
import { FORECAST_HOUR_COUNT, getPeakSpeedMs } from '@loadcall/shared/weather/conditions';
import { convertFromMetersPerSecond } from '@loadcall/shared/weather/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Polygon, Polyline, Rect } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useLayout } from '@/hooks/ui/useLayout';
import { useColors } from '@/hooks/ui/useTheme';
import { useSettingsStore } from '@/store/settingsStore';

export const GUST_DASHES = '0.1 5';
export const LIMIT_DASHES = '6 5';
export const PLOT_HEIGHT = 184;
const TOP_Y = 10;
const BASELINE_Y = 156;
const AXIS_WIDTH = 30;
const TIME_LABEL_WIDTH = 52;
const TIME_LABEL_INTERVAL_HOURS = 6;
const MAX_LABEL_SCALE = 1.3;
const MAX_GRID_INTERVAL_COUNT = 5;

function listGridSpeeds(maxSpeed: number): number[] {
  const step = [1, 2, 3, 5, 10, 20].find((candidate) => candidate * MAX_GRID_INTERVAL_COUNT > maxSpeed) ?? 50;
  return Array.from({ length: Math.floor(maxSpeed / step) + 2 }, (_, index) => index * step);
}

/** Splits at missing hours, so that no line suggests a value that the source did not give. */
function splitAtGaps(points: WeatherPoint[]): WeatherPoint[][] {
  const runs: WeatherPoint[][] = [];
  let previousTimeMs = -Infinity;
  for (const point of points) {
    if (Date.parse(point.time) - previousTimeMs > HOUR_MS) runs.push([]);
    runs.at(-1)?.push(point);
    previousTimeMs = Date.parse(point.time);
  }
  return runs;
}

interface WindPlotProps {
  points: WeatherPoint[];
  windLimitMs: number | null;
  width: number;
}

export function WindPlot({ points, windLimitMs, width }: WindPlotProps): ReactElement {
  const colors = useColors();
  const { isRtl } = useLayout();
  const { zone } = useCompetition();
  const windUnit = useSettingsStore((settings) => settings.windUnit);
  const plotWidth = width - AXIS_WIDTH;
  const startMs = Math.min(...points.map(({ time }) => Date.parse(time)));
  const maxSpeedMs = Math.max(windLimitMs ?? 0, ...points.map(getPeakSpeedMs));
  const gridSpeeds = listGridSpeeds(convertFromMetersPerSecond(maxSpeedMs, windUnit));

  const getX = ({ time }: WeatherPoint): number =>
    ((Date.parse(time) - startMs) / HOUR_MS / (FORECAST_HOUR_COUNT - 1)) * plotWidth;
  const getGridY = (speed: number): number =>
    BASELINE_Y - (speed / Math.max(...gridSpeeds)) * (BASELINE_Y - TOP_Y);
  const getY = (speedMs: number): number => getGridY(convertFromMetersPerSecond(speedMs, windUnit));
  const listVertices = (run: WeatherPoint[], getSpeedMs: (point: WeatherPoint) => number): number[] =>
    run.flatMap((point) => [getX(point), getY(getSpeedMs(point))]);
  const labeledPoints = points.filter(
    (point) =>
      toWallClock(point.time, zone).getUTCHours() % TIME_LABEL_INTERVAL_HOURS === 0 &&
      getX(point) + TIME_LABEL_WIDTH / 2 <= plotWidth,
  );

  return (
    <View aria-hidden>
      <View style={{ marginStart: AXIS_WIDTH, transform: [{ scaleX: isRtl ? -1 : 1 }] }}>
        <Svg width={plotWidth} height={PLOT_HEIGHT} fill="none" strokeLinejoin="round" strokeLinecap="round">
          {gridSpeeds.map((speed) => (
            <Line
              key={speed}
              x2={plotWidth}
              y1={getGridY(speed)}
              y2={getGridY(speed)}
              stroke={colors.border}
            />
          ))}
          {windLimitMs !== null && (
            <>
              <Rect
                y={TOP_Y}
                width={plotWidth}
                height={getY(windLimitMs) - TOP_Y}
                fill={colors.danger}
                fillOpacity={0.07}
              />
              <Line
                x2={plotWidth}
                y1={getY(windLimitMs)}
                y2={getY(windLimitMs)}
                stroke={colors.danger}
                strokeWidth={1.5}
                strokeDasharray={LIMIT_DASHES}
              />
            </>
          )}
          {splitAtGaps(points).map((run, index) => {
            const vertices = listVertices(run, ({ windMs }) => windMs);
            const baseline = listVertices([...run].reverse(), () => 0);
            return (
              <G key={index}>
                <Polygon points={[...vertices, ...baseline]} fill={colors.accent} fillOpacity={0.16} />
                <Polyline points={vertices} stroke={colors.accent} strokeWidth={2.5} />
              </G>
            );
          })}
          {splitAtGaps(points.filter(({ gustMs }) => gustMs !== null)).map((run, index) => (
            <Polyline
              key={index}
              points={listVertices(run, getPeakSpeedMs)}
              stroke={colors.info}
              strokeWidth={2.5}
              strokeDasharray={GUST_DASHES}
            />
          ))}
        </Svg>
      </View>
      {gridSpeeds.map((speed) => (
        <View
          key={speed}
          className="absolute start-0 h-6 justify-center"
          style={{ top: getGridY(speed) - 12 }}
        >
          <Text variant="small" tone="muted" maxScale={MAX_LABEL_SCALE} isTabular>
            {speed}
          </Text>
        </View>
      ))}
      {labeledPoints.map((point) => (
        <View
          key={point.time}
          className="absolute bottom-0"
          style={{ start: AXIS_WIDTH + getX(point) - TIME_LABEL_WIDTH / 2, width: TIME_LABEL_WIDTH }}
        >
          <Text variant="small" tone="muted" align="center" maxScale={MAX_LABEL_SCALE} isTabular>
            {getVenueTime(point.time, zone)}
          </Text>
        </View>
      ))}
    </View>
  );
}
