import type { ScoreSheet } from '@loadcall/shared/models/results';
import { listClasses } from '@loadcall/shared/scoring/classes';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import type { RoundColumn, StandingsView } from '@/utils/results/standingsView';
import { useStandingsView } from './useStandingsView';

export interface StandingsSelection {
  view: StandingsView;
  classNames: string[];
  /** The round shown by itself, or null for the overall ranking. */
  column: RoundColumn | null;
  selectClass: (className: string | null) => void;
  selectRound: (round: number | null) => void;
}

/** The class and round on screen. They are kept in the URL, so that a link or a reload shows the same. */
export function useStandingsSelection(sheet: ScoreSheet): StandingsSelection {
  const params = useLocalSearchParams<{ class?: string; round?: string }>();
  const classNames = useMemo(() => listClasses(sheet.entrants), [sheet.entrants]);
  const view = useStandingsView(
    sheet,
    classNames.find((className) => className === params.class),
  );
  return {
    view,
    classNames,
    column: view.columns.find(({ round, isJumpOff }) => !isJumpOff && round === Number(params.round)) ?? null,
    selectClass: (className) => router.setParams({ class: className ?? undefined }),
    selectRound: (round) => router.setParams({ round: round ?? undefined }),
  };
}
