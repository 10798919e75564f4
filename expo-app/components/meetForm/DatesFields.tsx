import { DEFAULT_MEET_TIMES } from '@loadcall/shared/time/meetDates';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldRow } from '@/components/ui/FieldRow';
import { Switch } from '@/components/ui/Switch';
import type { DatesFormValues } from './datesForm';
import { TimeZoneField } from './TimeZoneField';

interface DatePartFieldProps {
  name: `dates.${'firstDate' | 'lastDate' | 'startTime' | 'endTime'}`;
  mode: 'date' | 'time';
  label: string;
}

function DatePartField({ name, ...props }: DatePartFieldProps): ReactElement {
  const { field, fieldState } = useController<DatesFormValues, typeof name>({ name });
  return (
    <DateTimeField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Requires a FormProvider whose values include `dates`. */
export function DatesFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<DatesFormValues>();
  const dates = useWatch({ control, name: 'dates' });

  // The hidden times are reset, so that an invalid one cannot block the form unseen.
  function setWholeDays(isWholeDays: boolean): void {
    setValue('dates', { ...dates, ...DEFAULT_MEET_TIMES, isWholeDays }, { shouldDirty: true });
  }

  return (
    <>
      <TimeZoneField />
      <FieldRow>
        <DatePartField name="dates.firstDate" mode="date" label={t('meetForm.firstDay')} />
        <DatePartField name="dates.lastDate" mode="date" label={t('meetForm.lastDay')} />
      </FieldRow>
      <Switch
        label={t('meetForm.wholeDays')}
        hint={t('meetForm.wholeDaysHint')}
        value={dates.isWholeDays}
        onChange={setWholeDays}
      />
      {!dates.isWholeDays && (
        <FieldRow>
          <DatePartField name="dates.startTime" mode="time" label={t('meetForm.startTime')} />
          <DatePartField name="dates.endTime" mode="time" label={t('meetForm.endTime')} />
        </FieldRow>
      )}
    </>
  );
}
