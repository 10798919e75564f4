import type { AthleteIdentity } from '@loadcall/shared/models/notice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useOrganiserQuery } from '@/hooks/useOrganiserQuery';
import { useCompetition } from '@/hooks/useRecords';
import { joinDetails } from '@/utils/bidi';

function groupNamesByDelegation(athletes: AthleteIdentity[]): [string | null, string[]][] {
  const namesByDelegation = new Map<string | null, string[]>();
  for (const { delegation, name, bib } of athletes) {
    const names = namesByDelegation.get(delegation) ?? [];
    names.push(bib ? `${name} (${bib})` : name);
    namesByDelegation.set(delegation, names);
  }
  return [...namesByDelegation];
}

export function UnconfirmedAthletes({ noticeId }: { noticeId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const query = useOrganiserQuery<AthleteIdentity[]>(useCompetition(), `notices/${noticeId}/unconfirmed`);
  return (
    <QueryView query={query} hasOfflineBanner={false}>
      {(athletes) =>
        groupNamesByDelegation(athletes).map(([delegation, names]) => (
          <View key={delegation ?? ''} accessible className="gap-1 border-t border-border pt-3">
            <View className="flex-row flex-wrap items-center gap-2">
              <Text weight="bold">{delegation ?? t('confirmations.noDelegation')}</Text>
              <Chip tone="warning" label={formatNumber(names.length)} />
            </View>
            <Text tone="muted">{joinDetails(...names)}</Text>
          </View>
        ))
      }
    </QueryView>
  );
}
