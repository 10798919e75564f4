import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { pickSheet, type SheetSource } from '@/services/sheets/sheetSource';

// A phone's multiline field grows with its text, and a pasted sheet has hundreds of rows.
const PASTE_FIELD_STYLE = { maxHeight: 240 };

interface SheetInputProps {
  value: SheetSource | null;
  onChange: (sheet: SheetSource | null) => void;
}

export function SheetInput({ value, onChange }: SheetInputProps): ReactElement {
  const { t } = useTranslation();
  const pickMutation = useServerMutation({
    mutationFn: pickSheet,
    onSuccess(sheet) {
      if (sheet) onChange(sheet);
    },
  });

  if (value && value.fileName !== null) {
    return (
      <RowGroup>
        <ListRow
          icon="document-text"
          tone="success"
          title={value.fileName}
          actions={
            <IconButton icon="close" tone="muted" label={t('common.remove')} onPress={() => onChange(null)} />
          }
        />
      </RowGroup>
    );
  }
  return (
    <View className="gap-4">
      <Card
        variant="dashed"
        label={t('sheet.chooseFile')}
        onPress={() => pickMutation.mutate()}
        className="items-center gap-2"
      >
        <IconTile icon="document-attach" />
        <Text weight="bold" align="center">
          {t('sheet.chooseFile')}
        </Text>
      </Card>
      <TextField
        label={t('sheet.paste')}
        hint={t('sheet.pasteHint')}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        style={PASTE_FIELD_STYLE}
        value={value?.content ?? ''}
        onChangeText={(content) => onChange(content ? { fileName: null, content } : null)}
      />
    </View>
  );
}
