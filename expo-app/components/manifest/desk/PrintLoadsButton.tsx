import type { Load } from '@loadcall/shared/models/manifest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useFormat } from '@/hooks/ui/useFormat';
import { printSheet } from '@/services/device/printing';
import { buildLoadSheet } from '@/utils/manifest/loadSheet';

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
