import { expect, jest, test } from '@jest/globals';
import { instantSchema, nameSchema } from '@loadcall/shared/models/fields';
import type { VenueZone } from '@loadcall/shared/time/venueTime';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { FormNumberField, FormTextField } from '@/components/ui/form/FormFields';
import { FormVenueDateTime } from '@/components/ui/form/FormVenueDateTime';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { pressButton } from './support/actions';
import { renderScreen } from './support/renderApp';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const MADRID: VenueZone = [
  { startsAtMs: 0, offsetMinutes: 60, label: 'CET' },
  { startsAtMs: Date.parse('2026-03-29T01:00Z'), offsetMinutes: 120, label: 'CEST' },
];
const schema = z.object({ name: nameSchema, windMs: z.number().max(30), startsAt: instantSchema });

async function renderForm() {
  const onSubmit = jest.fn();
  function Form() {
    const { control, handleSubmit } = useZodForm(schema, {
      name: 'Briefing',
      windMs: 7,
      startsAt: '2026-03-29T08:00:00.000Z',
    });
    return (
      <>
        <FormTextField control={control} name="name" label="Name" />
        <FormNumberField control={control} name="windMs" label="Wind" kind="decimal" />
        <FormVenueDateTime control={control} name="startsAt" label="Start" zone={MADRID} />
        <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
      </>
    );
  }
  await renderScreen(<Form />);
  return onSubmit;
}

function pickTime(time: string) {
  fireEvent.press(screen.getByRole('button', { name: /^Start: time/ }));
  const picker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  const [{ onValueChange }] = jest.mocked(picker).mock.lastCall!;
  act(() => onValueChange!({} as never, new Date(`2000-01-01T${time}:00Z`)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test('a picked time is on the venue clock', async () => {
  const onSubmit = await renderForm();

  pickTime('09:15');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ startsAt: '2026-03-29T07:15:00.000Z' }));
});

test('a time that the clock change skips is refused', async () => {
  const onSubmit = await renderForm();

  pickTime('02:30');
  await pressButton('Save');

  expect(screen.getByText(/no such time at the venue/)).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test.each(['7.5', '7,5', ' ٧٫٥ '])('a number field reads "%s" as 7.5', async (text) => {
  const onSubmit = await renderForm();

  fireEvent.changeText(screen.getByLabelText('Wind'), text);
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ windMs: 7.5 }));
});

test.each([
  ['Name', '  ', 'This is required.'],
  ['Wind', '', 'This is required.'],
  ['Wind', '7..5', 'Enter a number.'],
  ['Wind', '31', 'The maximum is 30.'],
])('%s "%s" shows "%s"', async (label, text, expectedMessage) => {
  await renderForm();

  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
