import { listLeads, type Lead } from '@loadcall/shared/event/leaders';
import type { DisciplineSummary } from '@loadcall/shared/models/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Flash } from '@/components/ui/motion/Flash';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLeadingTotal } from '@/hooks/results/useLeadingTotal';
import { useLayout } from '@/hooks/ui/useLayout';
import { describeCountedRounds } from '@/utils/results/labels';
import { getResultsHref } from '@/utils/results/links';
import { getClassLabel, getPersonName } from '@/utils/roster/athleteText';
import { joinDetails } from '@/utils/text/bidi';

const MAX_LEAD_COUNT = 4;
const MAX_NAMED_LEADER_COUNT = 2;

function LeaderRow({ lead: { discipline, className, leaders } }: { lead: Lead }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const totalText = useLeadingTotal(leaders);
  const { id, name, state, countedRounds, roundCount } = discipline;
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
      href={getResultsHref(discipline, className)}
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
            {totalText}
          </Text>
        </View>
        <Text variant="caption" tone="muted">
          {joinDetails(name, className && getClassLabel(t, className), stateText)}
        </Text>
      </View>
      <Flash itemId={id} value={leaderText} />
    </Touchable>
  );
}

export function SportLeaders({ disciplines }: { disciplines: DisciplineSummary[] }): ReactElement | null {
  const leads = listLeads(disciplines).slice(0, MAX_LEAD_COUNT);
  if (leads.length === 0) return null;
  return (
    <View className="border-t border-border py-1">
      {leads.map((lead) => (
        <LeaderRow key={`${lead.discipline.id} ${lead.className}`} lead={lead} />
      ))}
    </View>
  );
}
