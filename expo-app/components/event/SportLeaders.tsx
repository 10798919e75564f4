import type { SportOverview } from '@loadcall/shared/models/eventViews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Flash } from '@/components/ui/motion/Flash';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/useLayout';
import { joinDetails } from '@/utils/bidi';
import { describeCountedRounds, getPersonName } from '@/utils/results/labels';
import { getResultsHref } from '@/utils/results/links';

const MAX_DISCIPLINE_COUNT = 3;
const MAX_NAMED_LEADER_COUNT = 2;

type DisciplineOverview = SportOverview['disciplines'][number];

function LeaderRow({ discipline }: { discipline: DisciplineOverview }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { id, name, state, leaders, countedRounds, roundCount } = discipline;
  const isOfficial = state === 'official';
  const leaderText =
    leaders.length > MAX_NAMED_LEADER_COUNT
      ? t('results.sharedLead')
      : joinDetails(...leaders.map((leader) => getPersonName(t, leader.name)));
  const isUnderWay = state === 'provisional' && countedRounds < roundCount;
  const stateText = isUnderWay
    ? describeCountedRounds(t, countedRounds, roundCount)
    : t(`results.states.${state}`);
  return (
    <Touchable
      href={getResultsHref(discipline)}
      className={`min-h-11 gap-x-3 px-4 py-2 web:hover:bg-raised/40 ${isLargeText ? 'items-start' : 'flex-row items-center'}`}
    >
      <View className="w-10 items-center">
        <Icon
          name={isOfficial ? 'medal' : 'podium-outline'}
          tone={isOfficial ? 'warning' : 'muted'}
          label={t('results.leader')}
        />
      </View>
      <View className="max-w-full shrink grow">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="bold">{leaderText}</Text>
          <Text variant="numberSmall" size={16}>
            {leaders[0]?.totalText}
          </Text>
        </View>
        <Text variant="caption" tone="muted">
          {joinDetails(name, stateText)}
        </Text>
      </View>
      <Flash itemId={id} value={leaderText} />
    </Touchable>
  );
}

/** The leaders of the first few disciplines, those under way before the official ones. */
export function SportLeaders({ disciplines }: { disciplines: DisciplineOverview[] }): ReactElement | null {
  const rankedDisciplines = disciplines
    .filter(({ leaders }) => leaders.length > 0)
    .sort((first, second) => Number(first.state === 'official') - Number(second.state === 'official'));
  if (rankedDisciplines.length === 0) return null;
  return (
    <View className="border-t border-border py-1">
      {rankedDisciplines.slice(0, MAX_DISCIPLINE_COUNT).map((discipline) => (
        <LeaderRow key={discipline.id} discipline={discipline} />
      ))}
    </View>
  );
}
