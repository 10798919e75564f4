import type { MultiSportEvent } from '@loadcall/shared/models/event';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Screen } from '@/components/ui/Screen';
import { StepButtons } from '@/components/ui/StepButtons';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useUnsavedChangesGuard } from '@/hooks/navigation/useUnsavedChangesGuard';
import { api } from '@/services/api/httpClient';
import { resolveDates } from './datesForm';
import { EventFields } from './EventFields';
import { buildEventValues, eventFormSchema, type EventFormValues } from './eventForm';

export function NewEventScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(eventFormSchema, buildEventValues());
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const createMutation = useServerMutation({
    changedPaths: ['/admin', '/search'],
    async mutationFn({ name, dates }: EventFormValues) {
      const range = await resolveDates(dates, form.setError);
      return range && api.post<MultiSportEvent>('/events', { name, ...range });
    },
    onSuccess(event) {
      if (!event) return;
      allowLeaving();
      router.replace(`/events/${event.id}/edit`);
    },
  });
  return (
    <Screen
      title={t('meetForm.newEvent')}
      backHref="/admin"
      width="narrow"
      footer={
        <StepButtons
          nextLabel={t('meetForm.createEvent')}
          isLoading={createMutation.isPending}
          onNext={form.handleSubmit((values) => createMutation.mutate(values))}
        />
      }
    >
      <FormProvider {...form}>
        <EventFields />
      </FormProvider>
    </Screen>
  );
}
