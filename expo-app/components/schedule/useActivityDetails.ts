import { DAY_MS } from '@loadcall/shared/constants/durations';
import type { Activity } from '@loadcall/shared/models/activity';
import { getVenueDate, getVenueTime } from '@loadcall/shared/time/venueTime';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/ui/useFormat';
import { useSchedulePresentation } from './scheduleContext';
import { buildClashTag, findSportTag, type Tag } from './tags';

interface ActivityDetails {
  /** "until 15:30" */
  endText: string;
  sportTag: Tag | null;
  stateTags: Tag[];
}

export function useActivityDetails(activity: Activity): ActivityDetails {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { zone, sports = [], clashes } = useSchedulePresentation();
  const { id, sportId, startsAt, endsAt, originalStartsAt, provisional, cancelled } = activity;

  function buildMovedTag(instant: string): Tag {
    const isSameDay = getVenueDate(instant, zone) === getVenueDate(startsAt, zone);
    const time = isSameDay ? getVenueTime(instant, zone) : formatDateTime(instant, zone);
    return { label: t('schedule.was', { time }), tone: 'accent', icon: 'time' };
  }

  function listStateTags(): (Tag | null)[] {
    if (cancelled) return [{ label: t('schedule.cancelled'), tone: 'danger', icon: 'close-circle' }];
    return [
      provisional ? { label: t('common.provisional'), tone: 'warning' } : null,
      originalStartsAt ? buildMovedTag(originalStartsAt) : null,
      buildClashTag(
        t,
        sports.filter((sport) => clashes?.get(id)?.has(sport.id)),
      ),
    ];
  }

  const isLongerThanDay = Date.parse(endsAt) - Date.parse(startsAt) >= DAY_MS;
  const endTime = isLongerThanDay ? formatDateTime(endsAt, zone) : getVenueTime(endsAt, zone);
  return {
    endText: t('schedule.until', { time: endTime }),
    sportTag: findSportTag(t, sports, sportId),
    stateTags: listStateTags().filter((tag) => tag !== null),
  };
}
