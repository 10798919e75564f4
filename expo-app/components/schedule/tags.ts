import type { Competition } from '@loadcall/shared/models/competition';
import type { TFunction } from 'i18next';
import type { IconName } from '@/constants/icons';
import { SPORT_STYLES } from '@/constants/sports';
import type { Tone } from '@/constants/tones';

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

export function buildClashTag(t: TFunction, clashingSports: Competition[]): Tag | null {
  const [sport] = clashingSports;
  if (!sport) return null;
  const label =
    clashingSports.length === 1 ? t('schedule.clashWith', { sport: sport.name }) : t('schedule.clash');
  return { label, tone: 'danger', icon: 'warning' };
}
