import { ACTIVITY_TYPES } from '@loadcall/shared/constants/activity';
import { activityFieldsSchema, type Activity } from '@loadcall/shared/models/activity';
import { instantSchema } from '@loadcall/shared/models/fields';
import { getDurationMs } from '@loadcall/shared/schedule/drafts';
import { getVenueDate } from '@loadcall/shared/time/venueTime';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormChoiceChips, FormSelect, FormSwitch, FormTextField } from '@/components/ui/form/FormFields';
import { FormVenueDateTime } from '@/components/ui/form/FormVenueDateTime';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { VenueDateTimeField } from '@/components/ui/VenueDateTimeField';
import { ACTIVITY_STYLES } from '@/constants/activityTypes';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useUnsavedChangesGuard } from '@/hooks/navigation/useUnsavedChangesGuard';
import { useActivityEditing } from '@/hooks/schedule/useActivityEditing';
import { useSaveActivity, type ActivityDraft } from '@/hooks/schedule/useSaveActivity';
import { showToast } from '@/store/toastStore';
import { joinDetails } from '@/utils/text/bidi';

const draftSchema = activityFieldsSchema.extend({ sportId: z.string().nullable() });

function isInstant(value: string): boolean {
  return instantSchema.safeParse(value).success;
}

interface ActivityFormProps {
  draft: ActivityDraft;
  editedActivity?: Activity;
}

export function ActivityForm({ draft, editedActivity }: ActivityFormProps): ReactElement {
  const { t } = useTranslation();
  const { id: competitionId, name, zone } = useCompetition();
  const { organisedSports, canEditWholeEvent } = useActivityEditing();
  const schema = draftSchema.refine(({ startsAt, endsAt }) => !isInstant(startsAt) || endsAt > startsAt, {
    path: ['endsAt'],
    error: t('errors.end_before_start'),
  });
  const { control, formState, getValues, setValue, handleSubmit } = useZodForm(schema, draft);
  const start = useController({ control, name: 'startsAt' });
  const lastValidStartRef = useRef(draft.startsAt);
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const saveMutation = useSaveActivity(editedActivity, ({ sportId, startsAt }) => {
    allowLeaving();
    const sportName = organisedSports.find(({ id }) => id === sportId)?.name;
    showToast({ tone: 'success', message: joinDetails(t('common.saved'), sportName) });
    router.dismissTo(`/competitions/${competitionId}/schedule?day=${getVenueDate(startsAt, zone)}`);
  });

  /** The end moves with the start, as in a calendar. */
  function changeStart(startsAt: string): void {
    start.field.onChange(startsAt);
    if (!isInstant(startsAt)) return;
    const previousRange = { startsAt: lastValidStartRef.current, endsAt: getValues('endsAt') };
    lastValidStartRef.current = startsAt;
    if (!isInstant(previousRange.endsAt)) return;
    const endsAt = new Date(Date.parse(startsAt) + getDurationMs(previousRange)).toISOString();
    setValue('endsAt', endsAt, { shouldDirty: true, shouldValidate: formState.isSubmitted });
  }

  const typeOptions = ACTIVITY_TYPES.map((type) => ({
    value: type,
    label: t(`schedule.types.${type}`),
    icon: ACTIVITY_STYLES[type].icon,
  }));
  const sportOptions = [
    ...organisedSports.map((sport) => ({ value: sport.id, label: sport.name })),
    ...(canEditWholeEvent ? [{ value: null, label: t('schedule.allSports') }] : []),
  ];
  return (
    <Screen
      title={editedActivity ? t('activity.edit') : t('activity.new')}
      subtitle={name}
      backHref={`/competitions/${competitionId}/schedule`}
      width="narrow"
      footer={
        <SaveBar
          isVisible={formState.isDirty || !editedActivity}
          message={formState.isDirty ? undefined : ''}
          isSaving={saveMutation.isPending}
          onSave={handleSubmit((values) => saveMutation.mutate(values))}
        />
      }
    >
      <FormChoiceChips control={control} name="type" label={t('activity.type')} options={typeOptions} />
      <FormTextField control={control} name="title" label={t('common.title')} />
      <VenueDateTimeField
        label={t('activity.start')}
        zone={zone}
        value={start.field.value}
        onChange={changeStart}
        error={start.fieldState.error?.message}
      />
      <FormVenueDateTime control={control} name="endsAt" label={t('activity.end')} zone={zone} />
      <FormTextField control={control} name="location" label={t('activity.location')} />
      {sportOptions.length > 0 && (
        <FormSelect
          control={control}
          name="sportId"
          label={t('activity.sport')}
          options={sportOptions}
          disabled={editedActivity !== undefined}
        />
      )}
      <FormSwitch
        control={control}
        name="provisional"
        label={t('common.provisional')}
        hint={t('activity.provisionalHint')}
      />
    </Screen>
  );
}
