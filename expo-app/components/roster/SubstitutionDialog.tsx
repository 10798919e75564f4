import {
  substitutionSchema,
  type Athlete,
  type Substitution,
  type Team,
} from '@loadcall/shared/models/roster';
import { listCurrentMembers } from '@loadcall/shared/roster/teamMembers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormNumberField, FormSelect } from '@/components/ui/form/FormFields';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useRosterMutation } from '@/hooks/roster/useRoster';
import { api } from '@/services/api/httpClient';
import { buildAthleteOptions } from './athleteOptions';

interface SubstitutionDialogProps {
  team: Team;
  athletes: Athlete[];
  onClose: () => void;
}

export function SubstitutionDialog({ team, athletes, onClose }: SubstitutionDialogProps): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { control, handleSubmit } = useZodForm(substitutionSchema, {});
  const members = listCurrentMembers(team);
  const reserves = athletes.filter(
    ({ id, withdrawn }) => !withdrawn && !members.some((member) => member.id === id),
  );
  const saveMutation = useRosterMutation(competition, {
    mutationFn: (substitution: Substitution) =>
      api.post(`/competitions/${competition.id}/teams/${team.id}/substitutions`, substitution),
    onSuccess: onClose,
  });
  return (
    <Dialog
      title={t('roster.substitute')}
      onClose={onClose}
      actions={
        <>
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button
            label={t('roster.substitute')}
            isLoading={saveMutation.isPending}
            onPress={handleSubmit((substitution) => saveMutation.mutate(substitution))}
          />
        </>
      }
    >
      <FormSelect
        control={control}
        name="athleteId"
        label={t('roster.outgoing')}
        options={buildAthleteOptions(t, members)}
      />
      <FormSelect
        control={control}
        name="substituteId"
        label={t('roster.incoming')}
        options={buildAthleteOptions(t, reserves, team.delegation)}
      />
      <FormNumberField
        control={control}
        name="fromRound"
        label={t('roster.fromRoundLabel')}
        hint={t('roster.substituteHint')}
      />
    </Dialog>
  );
}
