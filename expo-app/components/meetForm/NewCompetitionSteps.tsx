import type { CompetitionKind } from '@loadcall/shared/constants/competition';
import type { Competition } from '@loadcall/shared/models/competition';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Screen } from '@/components/ui/Screen';
import { StepButtons } from '@/components/ui/StepButtons';
import { Steps } from '@/components/ui/Steps';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useUnsavedChangesGuard } from '@/hooks/navigation/useUnsavedChangesGuard';
import { refreshViewer } from '@/services/access/viewer';
import { api } from '@/services/api/httpClient';
import { cacheCompetition } from '@/services/api/records';
import { AboutFields, AccessFields, VenueFields } from './CompetitionFields';
import {
  buildNewCompetitionValues,
  competitionFormSchema,
  DEFAULT_RESERVED_SECTIONS,
  type CompetitionFormValues,
} from './competitionForm';
import { DatesFields } from './DatesFields';
import { resolveDates } from './datesForm';

const STEPS = [
  { name: 'about', fields: ['name', 'sport', 'discipline', 'kind'] },
  { name: 'venue', fields: ['venueName', 'lat', 'lon'] },
  { name: 'dates', fields: ['dates'] },
  { name: 'access', fields: ['listed', 'reservedSections'] },
] as const;
const DATES_STEP_INDEX = STEPS.findIndex(({ name }) => name === 'dates');

export function NewCompetitionSteps({ event }: { event?: MultiSportEvent }): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(competitionFormSchema, buildNewCompetitionValues(event));
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;

  const createMutation = useServerMutation({
    changedPaths: ['/admin', '/events', '/search'],
    async mutationFn({ dates, ...fields }: CompetitionFormValues) {
      const range = await resolveDates(dates, form.setError);
      return range && api.post<Competition>('/competitions', { ...fields, ...range, eventId: event?.id });
    },
    async onSuccess(competition) {
      if (!competition) {
        setStepIndex(DATES_STEP_INDEX);
        return;
      }
      cacheCompetition(competition);
      await refreshViewer();
      allowLeaving();
      router.replace(`/competitions/${competition.id}/organise`);
    },
  });

  function handleValidForm(values: CompetitionFormValues): void {
    if (isLastStep) createMutation.mutate(values);
    else setStepIndex(stepIndex + 1);
  }

  /** The fields of later steps are still empty, which must not block this step. */
  function handleInvalidForm(errors: FieldErrors<CompetitionFormValues>): void {
    if (!step.fields.some((field) => field in errors)) setStepIndex(stepIndex + 1);
  }

  async function submitStep(): Promise<void> {
    await form.handleSubmit(handleValidForm, handleInvalidForm)();
    form.clearErrors(STEPS.slice(stepIndex + 1).flatMap(({ fields }) => [...fields]));
  }

  function applyDefaultReservations(kind: CompetitionKind): void {
    form.setValue('reservedSections', DEFAULT_RESERVED_SECTIONS[kind]);
  }

  return (
    <Screen
      title={event ? t('meetForm.addSport') : t('meetForm.newCompetition')}
      subtitle={event?.name}
      backHref="/admin"
      width="narrow"
      footer={
        <StepButtons
          onPrevious={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
          onNext={() => void submitStep()}
          nextLabel={isLastStep ? t('meetForm.createCompetition') : undefined}
          isLoading={createMutation.isPending}
        />
      }
    >
      <Steps labels={STEPS.map(({ name }) => t(`meetForm.steps.${name}`))} currentIndex={stepIndex} />
      <FormProvider {...form}>
        {step.name === 'about' && <AboutFields onKindChange={applyDefaultReservations} />}
        {step.name === 'venue' && <VenueFields />}
        {step.name === 'dates' && <DatesFields />}
        {step.name === 'access' && <AccessFields />}
      </FormProvider>
    </Screen>
  );
}
