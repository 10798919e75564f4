import { useEffect, type ComponentProps } from 'react';
import type { DefaultValues, UseFormReturn, UseFormSetError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useZodForm } from '@/components/ui/form/useZodForm';
import type { SaveBar } from '@/components/ui/SaveBar';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useUnsavedChangesGuard } from '@/hooks/navigation/useUnsavedChangesGuard';
import { sendMeetChange } from '@/services/meetForm/meetChanges';
import { showToast } from '@/store/toastStore';
import { selectChangedFields } from '@/utils/changedFields';
import { resolveDates, type DatesFormValues } from './datesForm';

interface DetailsForm<Values extends DatesFormValues> {
  form: UseFormReturn<Values, unknown, Values>;
  saveBarProps: ComponentProps<typeof SaveBar>;
  allowLeaving: () => void;
}

/** Edits the event or competition at `path`. `storedValues` must be memoized. */
export function useDetailsForm<Values extends DatesFormValues>(
  path: string,
  schema: z.ZodType<Values, Values>,
  storedValues: Values,
): DetailsForm<Values> {
  const { t } = useTranslation();
  const form = useZodForm(schema, storedValues as DefaultValues<Values>);
  const { reset } = form;
  // Reading `dirtyFields` subscribes to it, which `keepDirtyValues` requires.
  const { isDirty: hasChanges, dirtyFields } = form.formState;
  const { allowLeaving } = useUnsavedChangesGuard(hasChanges);
  useEffect(() => reset(storedValues, { keepDirtyValues: true }), [reset, storedValues]);

  function reportInvalidForm(): void {
    showToast({ tone: 'danger', message: t('errors.invalid_input') });
  }

  const updateMutation = useServerMutation({
    async mutationFn(values: Values) {
      const { dates, ...fields } = values;
      const changes = selectChangedFields(fields, storedValues);
      const range =
        'dates' in dirtyFields
          ? await resolveDates(dates, form.setError as UseFormSetError<DatesFormValues>)
          : {};
      if (!range) return reportInvalidForm();
      await sendMeetChange(path, { method: 'PATCH', data: { ...changes, ...range } });
      reset(values);
      showToast({ tone: 'success', message: t('common.saved') });
    },
  });

  return {
    form,
    allowLeaving,
    saveBarProps: {
      isVisible: hasChanges,
      isSaving: updateMutation.isPending,
      onSave: form.handleSubmit((values) => updateMutation.mutate(values), reportInvalidForm),
      onDiscard: () => reset(storedValues),
    },
  };
}
