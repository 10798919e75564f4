import { ENTRY_FIELDS, type EntryField } from '@loadcall/shared/constants/roster';
import { hasNameField } from '@loadcall/shared/roster/entryFields';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { OptionDialog } from '@/components/ui/OptionDialog';
import { RowGroup } from '@/components/ui/RowGroup';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { assignField, type ColumnChoices } from '@/hooks/roster/useEntryImport';

interface ColumnsStepProps {
  choices: ColumnChoices;
  onChange: (choices: ColumnChoices) => void;
}

export function ColumnsStep({ choices, onChange }: ColumnsStepProps): ReactElement {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { columns, hasKnownHeadings } = choices;

  function getColumnTitle(index: number): string {
    return columns[index]?.heading || t('entryImport.column', { number: index + 1 });
  }

  function getFieldLabel(field: EntryField | null): string {
    return field ? t(`entryImport.fields.${field}`) : t('entryImport.notImported');
  }

  function selectField(index: number, field: EntryField | null): void {
    setEditedIndex(null);
    onChange({ ...choices, columns: assignField(columns, index, field) });
  }

  return (
    <>
      <Text tone="muted">{t('entryImport.columnsHint')}</Text>
      {!hasNameField(columns.map(({ field }) => field)) && (
        <Banner message={t('entryImport.nameColumnMissing')} />
      )}
      {!hasKnownHeadings && (
        <Switch
          label={t('entryImport.hasHeadings')}
          value={choices.hasHeadings}
          onChange={(hasHeadings) => onChange({ ...choices, hasHeadings })}
        />
      )}
      <RowGroup>
        {columns.map(({ field }, index) => (
          <ListRow
            key={index}
            title={getColumnTitle(index)}
            trailing={
              <Chip
                label={getFieldLabel(field)}
                tone={field ? 'success' : 'muted'}
                icon={field ? 'checkmark' : undefined}
              />
            }
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </RowGroup>
      {editedIndex !== null && (
        <OptionDialog
          title={getColumnTitle(editedIndex)}
          options={[null, ...ENTRY_FIELDS].map((field) => ({ value: field, label: getFieldLabel(field) }))}
          value={columns[editedIndex]?.field}
          onSelect={(field) => selectField(editedIndex, field)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
