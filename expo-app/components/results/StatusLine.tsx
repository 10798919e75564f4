import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { describeProgress } from '@/utils/results/labels';
import type { StandingsView } from '@/utils/results/standingsView';
import { StateChip } from './StateChip';

export function StatusLine({ view }: { view: StandingsView }): ReactElement {
  const { t } = useTranslation();
  const { discipline } = view.sheet;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <Text variant="caption" tone="muted" className="shrink grow basis-48">
        {describeProgress(t, discipline, view.countedRounds)}
      </Text>
      <StateChip state={discipline.state} />
    </View>
  );
}
