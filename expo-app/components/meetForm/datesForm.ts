import type { EventInput } from '@loadcall/shared/models/event';
import { convertToMeetDates, convertToTimeRange, DEFAULT_MEET_TIMES } from '@loadcall/shared/time/meetDates';
import type { VenueZone } from '@loadcall/shared/time/venueTime';
import { getCalendars } from 'expo-localization';
import i18next from 'i18next';
import type { UseFormSetError } from 'react-hook-form';
import { z } from 'zod';
import { api } from '@/services/api/httpClient';

type ZonedRange = Omit<EventInput, 'name'>;

export const datesSchema = z
  .object({
    // The server validates the name, because a phone's Intl rejects some valid zones.
    timeZone: z.string().min(1),
    firstDate: z.iso.date(),
    lastDate: z.iso.date(),
    isWholeDays: z.boolean(),
    startTime: z.iso.time(),
    endTime: z.iso.time(),
  })
  .refine(({ firstDate, lastDate }) => lastDate >= firstDate, {
    path: ['lastDate'],
    error: () => i18next.t('errors.end_before_start'),
  });

/** The part that the event form and the competition form share. */
export interface DatesFormValues {
  dates: z.output<typeof datesSchema>;
}

export function buildDatesValues(record?: ZonedRange & { zone: VenueZone }): DatesFormValues['dates'] {
  if (record) return { timeZone: record.timeZone, ...convertToMeetDates(record, record.zone) };
  return { timeZone: getCalendars()[0].timeZone ?? '', firstDate: '', lastDate: '', ...DEFAULT_MEET_TIMES };
}

/** Converts the form's dates to the API's. Returns null after showing an error at the field concerned. */
export async function resolveDates(
  dates: DatesFormValues['dates'],
  setError: UseFormSetError<DatesFormValues>,
): Promise<ZonedRange | null> {
  const { timeZone, firstDate, lastDate } = dates;
  const zone = await api.get<VenueZone>('/time-zones/offsets', { timeZone, firstDate, lastDate });
  const result = convertToTimeRange(dates, zone);
  if ('startsAt' in result) return { ...result, timeZone };
  const message =
    result.reason === 'skipped_time' ? i18next.t('form.skippedTime') : i18next.t('errors.end_before_start');
  setError(`dates.${result.field}`, { message });
  return null;
}
