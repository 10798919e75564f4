import { teamInputSchema, type Athlete, type Team, type TeamInput } from '@loadcall/shared/models/roster';
import { listDistinctValues } from '@loadcall/shared/roster/rosterSearch';
import { hasSubstitutions } from '@loadcall/shared/roster/teamMembers';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/form/FormFields';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useEntrySaving } from '@/hooks/roster/useEntrySaving';
import { EntryActions } from './EntryActions';
import { MemberEditor } from './MemberEditor';
import { SubstitutedMembers } from './SubstitutedMembers';
import { SubstitutionDialog } from './SubstitutionDialog';
import { SuggestionField } from './SuggestionField';

interface TeamFormProps {
  /** Undefined for a new team. */
  team?: Team;
  athletes: Athlete[];
  categories: string[];
}

/** `athleteIds` are the members of round 1, which substitutions do not change. */
function buildTeamInput(team?: Team): TeamInput {
  return {
    name: team?.name ?? '',
    category: team?.category ?? '',
    delegation: team?.delegation ?? null,
    athleteIds: team?.athletes.filter(({ firstRound }) => firstRound === 1).map(({ id }) => id) ?? [],
  };
}

export function TeamForm({ team, athletes, categories }: TeamFormProps): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const [initialInput] = useState(() => buildTeamInput(team));
  const { control, formState, handleSubmit, setError } = useZodForm(teamInputSchema, initialInput);
  const { field: membersField, fieldState: membersState } = useController({ control, name: 'athleteIds' });
  const delegation = useWatch({ control, name: 'delegation' });
  const [isSubstituting, setIsSubstituting] = useState(false);
  const teamsPath = `/competitions/${competition.id}/teams`;
  const backHref = `/competitions/${competition.id}/organise/roster?view=teams`;

  const { saveEntry, isSaving, leaveScreen } = useEntrySaving({
    collectionPath: teamsPath,
    initialEntry: team && { ...initialInput, id: team.id },
    hasChanges: formState.isDirty,
    backHref,
    fieldErrorCode: 'team_name_taken',
    onFieldError: (message) => setError('name', { message }, { shouldFocus: true }),
  });

  return (
    <Screen
      title={team?.name ?? t('roster.addTeam')}
      subtitle={competition.name}
      backHref={backHref}
      status={team?.withdrawn && <Chip tone="warning" label={t('roster.withdrawn')} />}
      width="narrow"
      footer={<SaveBar isVisible={formState.isDirty} isSaving={isSaving} onSave={handleSubmit(saveEntry)} />}
    >
      <Section label={t('meetForm.steps.about')}>
        <FormTextField
          control={control}
          name="name"
          label={t('common.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <SuggestionField
          control={control}
          name="category"
          label={t('roster.category')}
          suggestions={categories}
        />
        <SuggestionField
          control={control}
          name="delegation"
          label={t('roster.delegation')}
          suggestions={listDistinctValues(athletes.map((athlete) => athlete.delegation))}
        />
      </Section>
      <Section label={t('roster.members')}>
        {team && hasSubstitutions(team) ? (
          <SubstitutedMembers team={team} />
        ) : (
          <MemberEditor
            athletes={athletes}
            preferredDelegation={delegation}
            memberIds={membersField.value ?? []}
            onChange={membersField.onChange}
          />
        )}
        {team && team.athletes.length > 0 && (
          <Button
            variant="secondary"
            icon="swap-horizontal"
            label={t('roster.substitute')}
            disabled={membersState.isDirty}
            onPress={() => setIsSubstituting(true)}
          />
        )}
      </Section>
      {team && (
        <EntryActions
          path={`${teamsPath}/${team.id}`}
          name={team.name}
          isWithdrawn={team.withdrawn}
          onErased={leaveScreen}
        />
      )}
      {team && isSubstituting && (
        <SubstitutionDialog team={team} athletes={athletes} onClose={() => setIsSubstituting(false)} />
      )}
    </Screen>
  );
}
