import { groupByDelegation } from '@loadcall/shared/access/personalInvitations';
import type { AthleteIdentity } from '@loadcall/shared/models/notice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useOrganiserQuery } from '@/hooks/competition/useOrganiserQuery';
import { useFormat } from '@/hooks/ui/useFormat';
import { joinDetails } from '@/utils/text/bidi';

function formatNameWithBib({ name, bib }: AthleteIdentity): string {
  return bib ? `${name} (${bib})` : name;
}

export function UnconfirmedAthletes({ noticeId }: { noticeId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const query = useOrganiserQuery<AthleteIdentity[]>(useCompetition(), `notices/${noticeId}/unconfirmed`);
  return (
    <QueryView query={query} hasOfflineBanner={false}>
      {(athletes) =>
        [...groupByDelegation(athletes)].map(([delegation, members]) => (
          <View key={delegation ?? ''} accessible className="gap-1 border-t border-border pt-3">
            <View className="flex-row flex-wrap items-center gap-2">
              <Text weight="bold">{delegation ?? t('confirmations.noDelegation')}</Text>
              <Chip tone="warning" label={formatNumber(members.length)} />
            </View>
            <Text tone="muted">{joinDetails(...members.map(formatNameWithBib))}</Text>
          </View>
        ))
      }
    </QueryView>
  );
}
