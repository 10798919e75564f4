import type { StandingsRow } from '@loadcall/shared/models/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Flash } from '@/components/ui/motion/Flash';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/ui/useLayout';
import { describeCell } from '@/utils/results/rowDescription';
import { buildRowView, type StandingsView } from '@/utils/results/standingsView';

export function EntrantRounds({ view, row }: { view: StandingsView; row: StandingsRow }): ReactElement {
  const { t } = useTranslation();
  const tileWidthClasses = useLayout().isLargeText ? 'min-w-[50%]' : 'min-w-[25%] md:min-w-[12.5%]';
  return (
    <>
      <SectionLabel label={t('results.rounds')} />
      <View className="-m-1 flex-row flex-wrap">
        {buildRowView(t, view, row).cells.map((cell) => (
          <View key={cell.column.key} className={`max-w-full p-1 ${tileWidthClasses}`}>
            <Card
              isPadded={false}
              label={describeCell(t, view, cell)}
              className="items-center gap-1 px-2 py-3"
            >
              <Text variant="label" tone="muted" align="center">
                {cell.column.shortLabel}
              </Text>
              <Text variant="heading" tone={cell.tone} isTabular>
                {cell.text}
              </Text>
              <Flash value={cell.text} itemId={view.sheet.discipline.id} />
            </Card>
          </View>
        ))}
      </View>
    </>
  );
}
