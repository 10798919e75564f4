import { MAX_BIB_LENGTH, STANDARD_CLASSES } from '@loadcall/shared/constants/roster';
import type { Athlete } from '@loadcall/shared/models/roster';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { FormMultiChoiceChips, FormTextField } from '@/components/ui/form/FormFields';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { RowGroup } from '@/components/ui/RowGroup';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useEntrySaving } from '@/hooks/roster/useEntrySaving';
import { useEventAthletes, useRosterMutation } from '@/hooks/roster/useRoster';
import { api } from '@/services/api/httpClient';
import { getClassLabel, getPersonName } from '@/utils/roster/athleteText';
import { athleteFormSchema, buildAthleteValues } from './athleteFormValues';
import { AthletePickerButton } from './AthletePickerButton';
import { AthleteRow } from './AthleteRow';
import { EntryActions } from './EntryActions';
import { SuggestionField } from './SuggestionField';

/** Adds an athlete, or edits `athlete`. */
export function AthleteForm({
  athlete,
  delegations,
}: {
  athlete?: Athlete;
  delegations: string[];
}): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { candidates, readOnlyAthleteIds } = useEventAthletes(competition);
  const [initialAthlete] = useState(athlete);
  const { control, formState, handleSubmit, setError } = useZodForm(
    athleteFormSchema,
    buildAthleteValues(initialAthlete),
  );
  const athletesPath = `/competitions/${competition.id}/athletes`;
  const backHref = `/competitions/${competition.id}/organise/roster`;

  const { saveEntry, isSaving, leaveScreen } = useEntrySaving({
    collectionPath: athletesPath,
    initialEntry: initialAthlete,
    hasChanges: formState.isDirty,
    backHref,
    fieldErrorCode: 'bib_taken',
    onFieldError: (message) => setError('bib', { message }, { shouldFocus: true }),
  });
  const enterMutation = useRosterMutation(competition, {
    mutationFn: (athleteId: string) => api.post(athletesPath, { athleteId }),
    onSuccess: leaveScreen,
  });

  return (
    <Screen
      title={athlete ? getPersonName(t, athlete.name) : t('roster.addAthlete')}
      subtitle={competition.name}
      backHref={backHref}
      status={athlete?.withdrawn && <Chip tone="warning" label={t('roster.withdrawn')} />}
      width="narrow"
      footer={<SaveBar isVisible={formState.isDirty} isSaving={isSaving} onSave={handleSubmit(saveEntry)} />}
    >
      {!athlete && candidates.length > 0 && (
        <AthletePickerButton
          label={t('roster.fromOtherSport')}
          athletes={candidates}
          onSelect={enterMutation.mutate}
        />
      )}
      {athlete && readOnlyAthleteIds.includes(athlete.id) ? (
        <>
          <RowGroup>
            <AthleteRow athlete={athlete} />
          </RowGroup>
          <Banner
            tone="info"
            message={t('entryImport.rowErrors.athlete_in_other_sport', {
              name: getPersonName(t, athlete.name),
            })}
            isAnnounced={false}
          />
        </>
      ) : (
        <>
          {!athlete?.anonymised && (
            <FormTextField
              control={control}
              name="name"
              label={t('entryImport.fields.name')}
              autoCapitalize="words"
              autoCorrect={false}
            />
          )}
          <FormTextField
            control={control}
            name="bib"
            label={t('roster.bib')}
            maxLength={MAX_BIB_LENGTH}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
          />
          <SuggestionField
            control={control}
            name="delegation"
            label={t('roster.delegation')}
            suggestions={delegations}
          />
          <FormMultiChoiceChips
            control={control}
            name="classes"
            label={t('roster.classes')}
            options={STANDARD_CLASSES.map((value) => ({ value, label: getClassLabel(t, value) }))}
          />
          <FormTextField
            control={control}
            name="otherClasses"
            label={t('roster.otherClasses')}
            hint={t('roster.otherClassesHint')}
            className="pb-2"
          />
        </>
      )}
      {athlete && (
        <EntryActions
          path={`${athletesPath}/${athlete.id}`}
          name={getPersonName(t, athlete.name)}
          isWithdrawn={athlete.withdrawn}
          canAnonymise={!athlete.anonymised && !readOnlyAthleteIds.includes(athlete.id)}
          onErased={leaveScreen}
        />
      )}
    </Screen>
  );
}
