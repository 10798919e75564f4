import { eventInputSchema, type MultiSportEvent } from '@loadcall/shared/models/event';
import type { z } from 'zod';
import { buildDatesValues, datesSchema } from './datesForm';

export const eventFormSchema = eventInputSchema.pick({ name: true }).extend({ dates: datesSchema });
export type EventFormValues = z.output<typeof eventFormSchema>;

export function buildEventValues(event?: MultiSportEvent): EventFormValues {
  return { name: event?.name ?? '', dates: buildDatesValues(event) };
}
