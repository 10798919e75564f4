import type { Load } from '@loadcall/shared/models/manifest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useFormat } from '@/hooks/useFormat';
import { useCompetition } from '@/hooks/useRecords';
import { useServerMutation } from '@/hooks/useServerMutation';
import { printSheet } from '@/services/printing';
import { buildLoadSheet } from '@/utils/loadSheet';

export function PrintLoadsButton({ loads }: { loads: Load[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormat();
  const competition = useCompetition();
  const printMutation = useServerMutation({ mutationFn: printSheet });
  return (
    <IconButton
      icon="print-outline"
      label={t('manifestDesk.printSheet')}
      disabled={loads.length === 0}
      onPress={() => printMutation.mutate(buildLoadSheet(t, formatter, competition, loads))}
    />
  );
}
