import type { SheetRowError, SheetRowErrors } from '@loadcall/shared/models/sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';

interface SheetRowErrorListProps<Code extends string> extends SheetRowErrors<Code> {
  getMessage: (error: SheetRowError<Code>) => string;
}

export function SheetRowErrorList<Code extends string>({
  rowErrors,
  rowErrorCount,
  getMessage,
}: SheetRowErrorListProps<Code>): ReactElement {
  const { t } = useTranslation();
  const omittedCount = rowErrorCount - rowErrors.length;
  return (
    <View className="gap-3">
      <Banner tone="danger" message={t('errors.invalid_sheet_rows')} />
      <RowGroup>
        {rowErrors.map((error, index) => (
          <View key={index} accessible className="gap-0.5 px-4 py-3">
            <Text variant="caption" weight="bold" tone="danger">
              {t('sheet.row', { number: error.rowNumber })}
            </Text>
            <Text>{getMessage(error)}</Text>
          </View>
        ))}
      </RowGroup>
      {omittedCount > 0 && <Text tone="muted">{t('sheet.moreErrors', { count: omittedCount })}</Text>}
    </View>
  );
}
