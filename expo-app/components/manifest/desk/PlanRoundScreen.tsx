import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useDeskHref, usePendingRounds } from '@/hooks/manifest/useDeskData';
import { FleetView } from './FleetView';
import { PlanRoundForm } from './PlanRoundForm';

export function PlanRoundScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useCompetition();
  const nothingToPlan = (
    <EmptyState
      icon="layers-outline"
      title={t('manifestDesk.nothingToPlan')}
      message={t('manifestDesk.nothingToPlanMessage')}
      action={{ label: t('manifestDesk.disciplines'), href: `/competitions/${id}/organise/judging` }}
    />
  );
  return (
    <Screen title={t('manifestDesk.planRound')} backHref={useDeskHref()} isScrollable={false}>
      <QueryView
        query={usePendingRounds()}
        hasOfflineBanner={false}
        isEmpty={(rounds) => rounds.length === 0}
        empty={nothingToPlan}
      >
        {(pendingRounds) => (
          <FleetView>{(fleet) => <PlanRoundForm pendingRounds={pendingRounds} fleet={fleet} />}</FleetView>
        )}
      </QueryView>
    </Screen>
  );
}
