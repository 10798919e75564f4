import type { ScoreSheet } from '@loadcall/shared/models/results';
import { findMainClass, listClasses } from '@loadcall/shared/scoring/classes';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import type { RoundColumn, StandingsView } from '@/utils/results/standingsView';
import { useStandingsView } from './useStandingsView';

const ALL_CLASSES_PARAM = 'all';

export interface StandingsSelection {
  view: StandingsView;
  classNames: string[];
  /** The round shown by itself, or null for the overall ranking. */
  column: RoundColumn | null;
  selectClass: (className: string | null) => void;
  selectRound: (round: number | null) => void;
}

/**
 * The class and round on screen. They are kept in the URL, so that a link or a reload shows the same.
 * The default is the main class of the discipline, or of `entrantId`.
 */
export function useStandingsSelection(sheet: ScoreSheet, entrantId?: string): StandingsSelection {
  const params = useLocalSearchParams<{ class?: string; round?: string }>();
  const classNames = useMemo(() => listClasses(sheet.entrants), [sheet.entrants]);
  const defaultClassName = useMemo(
    () => (params.class === ALL_CLASSES_PARAM ? null : findMainClass(sheet, entrantId)),
    [params.class, sheet, entrantId],
  );
  const view = useStandingsView(
    sheet,
    classNames.find((className) => className === params.class) ?? defaultClassName,
  );
  return {
    view,
    classNames,
    column: view.columns.find(({ round, isJumpOff }) => !isJumpOff && round === Number(params.round)) ?? null,
    selectClass: (className) => router.setParams({ class: className ?? ALL_CLASSES_PARAM }),
    selectRound: (round) => router.setParams({ round: round ?? undefined }),
  };
}
