import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { api, type QueryParams } from '@/services/api/httpClient';
import { shareFile } from '@/services/files/shareFile';

interface CalendarButtonProps {
  /** The API path of a competition or an event. */
  path: string;
  params?: QueryParams;
  name: string;
}

export function CalendarButton({ path, params, name }: CalendarButtonProps): ReactElement {
  const { t } = useTranslation();
  const exportMutation = useServerMutation({
    async mutationFn() {
      const content = await api.get<string>(`${path}/calendar`, params);
      await shareFile({ fileName: `${name}.ics`, mimeType: 'text/calendar', content });
    },
  });
  return (
    <Button
      variant="secondary"
      icon="calendar-outline"
      label={t('schedule.addToCalendar')}
      isLoading={exportMutation.isPending}
      onPress={() => exportMutation.mutate()}
      className="mt-1 self-center"
    />
  );
}
