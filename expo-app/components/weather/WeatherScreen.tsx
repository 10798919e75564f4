import { findRole } from '@loadcall/shared/access/viewer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useCompetition } from '@/hooks/useRecords';
import { useViewerStore } from '@/store/viewerStore';
import { WeatherQueryView } from './WeatherQueryView';
import { WeatherReportView } from './WeatherReportView';

export function WeatherScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useCompetition();
  const role = useViewerStore((viewer) => findRole(viewer, id));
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
