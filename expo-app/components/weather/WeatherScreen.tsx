import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useRole } from '@/hooks/access/useRole';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { WeatherQueryView } from './WeatherQueryView';
import { WeatherReportView } from './WeatherReportView';

export function WeatherScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useCompetition();
  const role = useRole(id);
  const organiserAction = role === 'organiser' && (
    <Button
      variant="secondary"
      icon="flag"
      label={t('weather.deskTitle')}
      href={`/competitions/${id}/organise/weather`}
    />
  );
  return (
    <WeatherQueryView width="full">
      {(report) => <WeatherReportView report={report} organiserAction={organiserAction} />}
    </WeatherQueryView>
  );
}
