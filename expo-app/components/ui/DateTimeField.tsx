import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '@/hooks/ui/useFormat';
import { useThemeName } from '@/hooks/ui/useTheme';
import { getServerNow } from '@/store/clockStore';
import { Button } from './Button';
import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { Dialog } from './Dialog';
import { PickerButton } from './PickerButton';

// The picker works in UTC, so that the device's own clock changes cannot skip a venue time.
const PICKER_TIME_ZONE = 'UTC';
const TWENTY_FOUR_HOUR_LOCALE = 'en-GB';

function toPickerDate(mode: DateTimeFieldProps['mode'], value: string): Date {
  if (mode === 'time') return new Date(`2000-01-01T${value || '12:00'}:00Z`);
  return new Date(value ? `${value}T12:00:00Z` : getServerNow());
}

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatDay } = useFormat();
  const themeName = useThemeName();
  const [draftDate, setDraftDate] = useState<Date | null>(null);

  function commitDate(date: Date): void {
    setDraftDate(null);
    onChange(mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16));
  }

  function openPicker(): void {
    const date = toPickerDate(mode, value);
    if (Platform.OS !== 'android') return setDraftDate(date);
    DateTimePickerAndroid.open({
      mode,
      value: date,
      is24Hour: true,
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, pickedDate) => commitDate(pickedDate),
    });
  }

  return (
    <>
      <PickerButton
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        valueText={mode === 'date' && value ? formatDay(value, 'medium') : value}
        onPress={openPicker}
      />
      {draftDate && (
        <Dialog
          title={fieldProps.label}
          onClose={() => setDraftDate(null)}
          actions={<Button label={t('common.done')} onPress={() => commitDate(draftDate)} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={draftDate}
            timeZoneName={PICKER_TIME_ZONE}
            locale={mode === 'time' ? TWENTY_FOUR_HOUR_LOCALE : i18n.language}
            themeVariant={themeName}
            onValueChange={(_event, pickedDate) => setDraftDate(pickedDate)}
            style={{ alignSelf: 'center' }}
          />
        </Dialog>
      )}
    </>
  );
}
