import type { Entrant, ScoreSheet } from '@loadcall/shared/models/results';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFollowStore } from '@/store/followStore';
import { buildStandingsView, type StandingsView } from '@/utils/results/standingsView';
import { useFormat } from '../useFormat';

export function useStandingsView(sheet: ScoreSheet, className: string | null = null): StandingsView {
  const { t } = useTranslation();
  const formatter = useFormat();
  return useMemo(() => buildStandingsView(t, formatter, sheet, className), [t, formatter, sheet, className]);
}

/** A team also counts as starred when one of its members is. */
export function useIsStarred(): (entrant: Entrant) => boolean {
  const starredIds = useFollowStore((state) => state.starredIds);
  return (entrant) => [entrant, ...entrant.members].some(({ id }) => starredIds.includes(id));
}
