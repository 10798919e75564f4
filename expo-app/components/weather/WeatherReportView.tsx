import { HOUR_MS, MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { WeatherReport } from '@loadcall/shared/models/weather';
import {
  findCurrentPoint,
  findRecentReading,
  selectUpcomingPoints,
} from '@loadcall/shared/weather/conditions';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useNow } from '@/hooks/time/useClock';
import { useFormat } from '@/hooks/ui/useFormat';
import { useLayout } from '@/hooks/ui/useLayout';
import { CurrentWindCard } from './CurrentWindCard';
import { ForecastCredit } from './ForecastCredit';
import { HourlyList } from './HourlyList';
import { ReadingList } from './ReadingList';
import { SkyCard } from './SkyCard';
import { UnitsButton } from './UnitsButton';
import { WindChartCard } from './WindChartCard';

const MAX_FRESH_FORECAST_AGE_MS = HOUR_MS;

export function WeatherReportView({
  report,
  organiserAction,
}: {
  report: WeatherReport;
  organiserAction: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { zone } = useCompetition();
  const { formatTimestamp } = useFormat();
  const { hasSidePanel } = useLayout();
  const nowMs = useNow(MINUTE_MS);
  const { readings, windLimitMs } = report;
  // A cached report can be hours old, so its points are selected again by the current time.
  const points = selectUpcomingPoints(report.forecast?.points ?? [], nowMs);
  const forecast = points.length > 0 ? report.forecast : null;
  if (!forecast && readings.length === 0) {
    return (
      <EmptyState icon="partly-sunny" title={t('weather.emptyTitle')} message={t('weather.emptyMessage')}>
        {organiserAction}
      </EmptyState>
    );
  }

  const currentPoint = findCurrentPoint(points, nowMs);
  const currentWind = findRecentReading(readings, nowMs) ?? currentPoint;
  const columnClasses = hasSidePanel ? 'flex-1 gap-3' : 'gap-3';
  return (
    <>
      {forecast && nowMs - Date.parse(forecast.fetchedAt) > MAX_FRESH_FORECAST_AGE_MS && (
        <Banner message={t('weather.oldForecast', { time: formatTimestamp(forecast.fetchedAt, zone) })} />
      )}
      <View className={hasSidePanel ? 'flex-row items-start gap-6' : 'gap-3'}>
        <View className={columnClasses}>
          {currentWind && <CurrentWindCard wind={currentWind} windLimitMs={windLimitMs} />}
          {organiserAction}
          {currentPoint && <SkyCard point={currentPoint} />}
          {forecast && <WindChartCard points={points} windLimitMs={windLimitMs} />}
          <View className="flex-row flex-wrap items-center gap-3">
            <View className="min-w-48 flex-1">
              <ForecastCredit forecast={forecast} />
            </View>
            <UnitsButton />
          </View>
        </View>
        <View className={columnClasses}>
          {forecast && <HourlyList points={points} windLimitMs={windLimitMs} nowMs={nowMs} />}
          <ReadingList readings={readings} />
        </View>
      </View>
    </>
  );
}
