import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Select } from '@/components/ui/Select';
import { useCurrentTimeText, useTimeZoneChoices } from '@/hooks/meetForm/useTimeZones';
import { joinDetails } from '@/utils/text/bidi';
import { getErrorMessage } from '@/utils/text/errorMessage';
import type { DatesFormValues } from './datesForm';

export function TimeZoneField(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<DatesFormValues, 'dates.timeZone'>({ name: 'dates.timeZone' });
  const { data: choices = [], error: loadError } = useTimeZoneChoices();
  const currentTimeText = useCurrentTimeText(field.value);
  const options = choices.map(({ name, countryName, mainCities }) => ({
    value: name,
    label: name.replaceAll('_', ' '),
    description: joinDetails(countryName, mainCities.join(', ')),
  }));
  // The list omits aliases, such as UTC, that a device or the API may have set.
  const isAlias = field.value !== '' && !choices.some(({ name }) => name === field.value);
  return (
    <Select
      label={t('meetForm.timeZone')}
      hint={currentTimeText ? t('meetForm.timeNow', { time: currentTimeText }) : undefined}
      error={fieldState.error?.message ?? (loadError && getErrorMessage(t, loadError))}
      options={isAlias ? [{ value: field.value, label: field.value }, ...options] : options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
