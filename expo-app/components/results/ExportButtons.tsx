import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useFormat } from '@/hooks/ui/useFormat';
import { sendRequest } from '@/services/api/httpClient';
import { printSheet } from '@/services/device/printing';
import { shareFile } from '@/services/files/shareFile';
import { getDisciplinePath } from '@/services/results/scoreSheetCache';
import { getServerNow } from '@/store/clockStore';
import { buildResultSheet } from '@/utils/results/resultSheet';
import type { StandingsView } from '@/utils/results/standingsView';

async function shareCsv({ sheet: { discipline }, className, format }: StandingsView): Promise<void> {
  const content = await sendRequest<ArrayBuffer>({
    url: `${getDisciplinePath(discipline)}/scores/export`,
    params: { class: className, decimal: format.decimalSeparator === ',' ? 'comma' : 'point' },
    responseType: 'arraybuffer',
  });
  const baseName = [discipline.name, className].filter(Boolean).join(' ');
  await shareFile({ fileName: `${baseName}.csv`, mimeType: 'text/csv', content });
}

export function ExportButtons({ view }: { view: StandingsView }): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { formatDateTime } = useFormat();
  const exportMutation = useServerMutation({ mutationFn: () => shareCsv(view) });
  const printMutation = useServerMutation({ mutationFn: printSheet });

  function printResults(): void {
    printMutation.mutate(
      buildResultSheet(t, competition, view, formatDateTime(getServerNow(), competition.zone)),
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        icon="print-outline"
        label={t('common.print')}
        onPress={printResults}
        className="grow"
      />
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('results.exportCsv')}
        isLoading={exportMutation.isPending}
        onPress={() => exportMutation.mutate()}
        className="grow"
      />
    </View>
  );
}
