import type { WindReading } from '@loadcall/shared/models/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useFormat } from '@/hooks/ui/useFormat';
import { useReadingDeletion } from '@/hooks/weather/useWeather';
import { confirmAction } from '@/store/confirmStore';
import { ReadingList } from './ReadingList';
import { WeatherQueryView } from './WeatherQueryView';
import { WindForms } from './WindForms';

export function WindDeskScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { formatTimestamp } = useFormat();
  const deleteMutation = useReadingDeletion(competition.id);

  async function removeReading({ id, measuredAt }: WindReading): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('weather.removeReading', { time: formatTimestamp(measuredAt, competition.zone) }),
      message: t('documents.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id);
  }

  return (
    <Screen
      title={t('weather.deskTitle')}
      subtitle={competition.name}
      backHref={`/competitions/${competition.id}/organise`}
      isScrollable={false}
    >
      <WeatherQueryView width="narrow">
        {({ windLimitMs, readings }) => (
          <>
            <WindForms windLimitMs={windLimitMs} />
            <ReadingList readings={readings} onRemove={removeReading} />
          </>
        )}
      </WeatherQueryView>
    </Screen>
  );
}
