import type { OrganiseSummary } from '@loadcall/shared/models/organise';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatusChip } from '@/components/ui/StatusChip';
import { MAX_HEADER_TEXT_SCALE } from '@/constants/typography';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useOrganiserQuery } from '@/hooks/competition/useOrganiserQuery';
import { useLayout } from '@/hooks/ui/useLayout';
import { joinDetails } from '@/utils/text/bidi';
import { ActionTiles } from './ActionTiles';
import { ManageLinks } from './ManageLinks';
import { SetupChecklist } from './SetupChecklist';
import { WaitingList } from './WaitingList';

export function OrganiseScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasSidePanel } = useLayout();
  const competition = useCompetition();
  const query = useOrganiserQuery<OrganiseSummary>(competition, 'organise', { enabled: useIsFocused() });
  return (
    <Screen
      title={t('common.organise')}
      subtitle={joinDetails(competition.name, competition.eventName)}
      backHref={`/competitions/${competition.id}`}
      status={<StatusChip range={competition} maxScale={MAX_HEADER_TEXT_SCALE} />}
      width={hasSidePanel ? 'full' : 'regular'}
      onRefresh={query.refetch}
    >
      <View className={hasSidePanel ? 'flex-row items-start gap-6' : 'gap-3'}>
        <View className={`gap-3 ${hasSidePanel ? 'flex-[5]' : ''}`}>
          <QueryView query={query} zone={competition.zone}>
            {(summary) => (
              <>
                <SetupChecklist competition={competition} counts={summary} />
                <WaitingList competitionId={competition.id} summary={summary} />
              </>
            )}
          </QueryView>
          <ActionTiles competition={competition} />
        </View>
        <View className={hasSidePanel ? 'flex-[3]' : ''}>
          <ManageLinks competition={competition} />
        </View>
      </View>
    </Screen>
  );
}
