import type { ImportSummary } from '@loadcall/shared/models/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure } from '@/components/results/Figure';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { BLANK_TEXT } from '@/utils/results/scoreFormat';
import { joinDetails } from '@/utils/text/bidi';

const COUNT_FIELDS = ['rowCount', 'newEntrantCount', 'newScoreCount', 'changedScoreCount'] as const;

export function ImportPreview({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  const { ignoredColumns, differences, differenceCount } = summary;
  return (
    <>
      <Card className="flex-row flex-wrap gap-y-4">
        {COUNT_FIELDS.map((field) => (
          <View key={field} className="min-w-[50%] max-w-full pe-2">
            <Figure
              label={t(`judging.import.${field}`)}
              value={String(summary[field])}
              tone={field === 'changedScoreCount' && summary[field] > 0 ? 'warning' : 'foreground'}
            />
          </View>
        ))}
      </Card>
      {ignoredColumns.length > 0 && (
        <Banner message={t('judging.import.ignoredColumns', { names: joinDetails(...ignoredColumns) })} />
      )}
      {differenceCount > 0 && (
        <>
          <Banner message={t('judging.import.differences', { number: differenceCount })} />
          <RowGroup>
            {differences.map(({ rowNumber, field, entrantName, sheetValue, computedValue }) => (
              <Text key={`${rowNumber} ${field}`} className="px-4 py-3">
                {t(`judging.import.difference.${field}`, {
                  name: entrantName,
                  sheetValue,
                  computedValue: computedValue || BLANK_TEXT,
                })}
              </Text>
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
