import {
  getVenueDate,
  getVenueTime,
  getZoneLabel,
  parseVenueTime,
  type VenueZone,
} from '@loadcall/shared/time/venueTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayout } from '@/hooks/ui/useLayout';
import { joinDetails } from '@/utils/text/bidi';
import { DateTimeField } from './DateTimeField';
import { Field, type FieldProps } from './Field';

const DRAFT_SEPARATOR = '|';

export interface VenueDateTimeFieldProps extends FieldProps {
  zone: VenueZone;
  /** An ISO timestamp. An incomplete or skipped time is `date|time`, which no timestamp schema accepts. */
  value: string;
  onChange: (value: string) => void;
}

/** A date and a time, typed on the venue's clock. */
export function VenueDateTimeField({
  zone,
  value,
  onChange,
  label,
  error,
  ...fieldProps
}: VenueDateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const isInstant = value !== '' && !value.includes(DRAFT_SEPARATOR);
  const [date = '', time = ''] = isInstant
    ? [getVenueDate(value, zone), getVenueTime(value, zone)]
    : value.split(DRAFT_SEPARATOR);
  const isSkipped = !isInstant && date !== '' && time !== '';

  function changeValue(newDate: string, newTime: string): void {
    onChange(parseVenueTime(newDate, newTime, zone) ?? newDate + DRAFT_SEPARATOR + newTime);
  }

  return (
    <Field
      label={joinDetails(label, isInstant && getZoneLabel(value, zone))}
      error={isSkipped ? t('form.skippedTime') : error}
      {...fieldProps}
    >
      <View className={`gap-2 ${isLargeText ? '' : 'flex-row'}`}>
        <DateTimeField
          mode="date"
          isLabelHidden
          label={t('form.dateOf', { label })}
          value={date}
          onChange={(newDate) => changeValue(newDate, time)}
          className={isLargeText ? '' : 'flex-[4]'}
        />
        <DateTimeField
          mode="time"
          isLabelHidden
          label={t('form.timeOf', { label })}
          value={time}
          onChange={(newTime) => changeValue(date, newTime)}
          className={isLargeText ? '' : 'flex-[3]'}
        />
      </View>
    </Field>
  );
}
