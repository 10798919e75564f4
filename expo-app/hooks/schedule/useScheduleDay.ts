import type { Activity } from '@loadcall/shared/models/activity';
import { chooseDate, listScheduleDates } from '@loadcall/shared/schedule/days';
import type { TimeRange } from '@loadcall/shared/time/status';
import { getVenueDate, type VenueZone } from '@loadcall/shared/time/venueTime';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useClockValue } from '@/hooks/time/useClock';

export interface ScheduleDay {
  dates: string[];
  /** The selected date. */
  date: string;
  today: string;
  selectDate: (date: string) => void;
}

/** The selected day is the `day` parameter of the URL. Without one it follows the venue's today. */
export function useScheduleDay(
  record: TimeRange & { zone: VenueZone },
  activities: Activity[] | undefined,
): ScheduleDay {
  const { day } = useLocalSearchParams<{ day?: string }>();
  const today = useClockValue((nowMs) => getVenueDate(nowMs, record.zone));
  const dates = useMemo(() => listScheduleDates(record, activities ?? [], record.zone), [record, activities]);
  return {
    dates,
    date: chooseDate(dates, day ?? today) ?? today,
    today,
    selectDate: (date) => router.setParams({ day: date }),
  };
}
