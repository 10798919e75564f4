import type { ScoreSheet } from '@loadcall/shared/models/results';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/ui/useFormat';
import { buildStandingsView, type StandingsView } from '@/utils/results/standingsView';

export function useStandingsView(sheet: ScoreSheet, className: string | null = null): StandingsView {
  const { t } = useTranslation();
  const formatter = useFormat();
  return useMemo(() => buildStandingsView(t, formatter, sheet, className), [t, formatter, sheet, className]);
}
