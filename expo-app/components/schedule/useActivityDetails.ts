import { DAY_MS } from '@loadcall/shared/constants/durations';
import type { Activity } from '@loadcall/shared/models/activity';
import type { Competition } from '@loadcall/shared/models/competition';
import { getVenueDate, getVenueTime } from '@loadcall/shared/time/venueTime';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/constants/icons';
import { SPORT_STYLES } from '@/constants/sports';
import type { Tone } from '@/constants/tones';
import { useFormat } from '@/hooks/useFormat';
import { useSchedulePresentation } from './scheduleContext';

export interface Tag {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** Null when `sportId` is not among `sports`. A null `sportId` means the whole event. */
export function findSportTag(t: TFunction, sports: Competition[], sportId: string | null): Tag | null {
  if (sportId === null) return { label: t('schedule.allSports'), tone: 'muted' };
  const sport = sports.find(({ id }) => id === sportId);
  return sport ? { label: sport.name, tone: SPORT_STYLES[sport.sport].tone } : null;
}

function buildClashTag(t: TFunction, clashingSports: Competition[]): Tag | null {
  const [sport] = clashingSports;
  if (!sport) return null;
  const label =
    clashingSports.length === 1 ? t('schedule.clashWith', { sport: sport.name }) : t('schedule.clash');
  return { label, tone: 'danger', icon: 'warning' };
}

export interface ActivityDetails {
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
