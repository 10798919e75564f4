import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCompetitionQuery } from '@/hooks/api/useRecords';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { StaffEditor } from './StaffEditor';

export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, name } = useCompetition();
  return (
    <Screen title={t('staff.title')} subtitle={name} backHref={`/competitions/${id}/organise`} width="narrow">
      <StaffEditor competitionId={id} />
    </Screen>
  );
}

/** For an administrator, who cannot open Organise without a role in the competition. */
export function AdministratorStaffScreen(): ReactElement {
  const { t } = useTranslation();
  const { competitionId } = useLocalSearchParams<{ competitionId: string }>();
  const query = useCompetitionQuery(competitionId);
  return (
    <Screen title={t('staff.title')} subtitle={query.data?.name} backHref="/admin" width="narrow">
      <QueryView query={query} hasOfflineBanner={false}>
        {({ id }) => <StaffEditor competitionId={id} />}
      </QueryView>
    </Screen>
  );
}
