import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui/form/FormFields';
import { DatesFields } from './DatesFields';
import type { EventFormValues } from './eventForm';

export function EventFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<EventFormValues>();
  return (
    <>
      <FormTextField control={control} name="name" label={t('common.name')} autoCapitalize="words" />
      <DatesFields />
    </>
  );
}
