import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetInput } from '@/components/sheets/SheetInput';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { shareFile } from '@/services/files/shareFile';
import type { SheetSource } from '@/services/sheets/sheetSource';

const TEMPLATE_HEADINGS = ['Name', 'Bib', 'Delegation', 'Gender', 'Class', 'Team', 'Category'];
// Excel saves a file as UTF-8 again only if it began with this mark.
const BYTE_ORDER_MARK = '\uFEFF';

interface SheetStepProps {
  sheet: SheetSource | null;
  onChange: (sheet: SheetSource | null) => void;
}

export function SheetStep({ sheet, onChange }: SheetStepProps): ReactElement {
  const { t } = useTranslation();
  const { eventId } = useCompetition();
  const headings = eventId ? [...TEMPLATE_HEADINGS, 'Sport'] : TEMPLATE_HEADINGS;
  const downloadMutation = useServerMutation({
    mutationFn: () =>
      shareFile({
        fileName: 'entries.csv',
        mimeType: 'text/csv',
        content: `${BYTE_ORDER_MARK}${headings.join(',')}\r\n`,
      }),
  });
  return (
    <>
      <Text tone="muted">{t('entryImport.introduction')}</Text>
      <SheetInput value={sheet} onChange={onChange} />
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('entryImport.template')}
        onPress={() => downloadMutation.mutate()}
        className="self-start"
      />
    </>
  );
}
