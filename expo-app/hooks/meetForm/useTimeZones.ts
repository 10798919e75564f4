import { DAY_MS, MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { TimeZoneChoice } from '@loadcall/shared/models/timeZone';
import type { VenueZone } from '@loadcall/shared/time/venueTime';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from '@/hooks/api/useServerQuery';
import { useNow } from '@/hooks/time/useClock';
import { useFormat } from '@/hooks/ui/useFormat';

export function useTimeZoneChoices(): UseQueryResult<TimeZoneChoice[]> {
  return useServerQuery<TimeZoneChoice[]>('/time-zones', { staleTime: DAY_MS });
}

/** The present time in `timeZone`, such as "10:41 CEST", or null until the server has sent its offsets. */
export function useCurrentTimeText(timeZone: string): string | null {
  const { formatZonedTime } = useFormat();
  const nowMs = useNow(MINUTE_MS);
  const today = new Date(nowMs).toISOString().slice(0, 10);
  const { data: zone } = useServerQuery<VenueZone>('/time-zones/offsets', {
    params: { timeZone, firstDate: today, lastDate: today },
    enabled: timeZone !== '',
  });
  return zone ? formatZonedTime(nowMs, zone) : null;
}
