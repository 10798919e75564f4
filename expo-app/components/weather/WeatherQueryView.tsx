import type { WeatherReport } from '@loadcall/shared/models/weather';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BodyWidth } from '@/components/ui/bodyLayout';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useSectionAccess } from '@/hooks/competition/useSectionQuery';
import { useWeatherReport } from '@/hooks/weather/useWeather';

interface WeatherQueryViewProps {
  width: BodyWidth;
  children: (report: WeatherReport) => ReactNode;
}

/** A scrolling body with the competition's weather report, or the closed state after the end. */
export function WeatherQueryView({ width, children }: WeatherQueryViewProps): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { isClosed } = useSectionAccess(competition, 'weather');
  const query = useWeatherReport(competition);
  if (isClosed) {
    return (
      <EmptyState icon="flag" tone="muted" title={t('weather.closedTitle')} message={t('errors.closed')} />
    );
  }
  return (
    <ScrollBody width={width} onRefresh={query.refetch}>
      <QueryView query={query}>{children}</QueryView>
    </ScrollBody>
  );
}
