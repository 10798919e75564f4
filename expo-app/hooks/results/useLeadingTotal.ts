import type { DisciplineSummary } from '@loadcall/shared/models/results';
import { useFormat } from '@/hooks/ui/useFormat';

/** The total of `leaders`, which the server writes with a decimal point, in the user's language. */
export function useLeadingTotal(leaders: DisciplineSummary['leaders']): string | undefined {
  const decimalSeparator = useFormat().formatNumber(1.5).charAt(1);
  return leaders[0]?.totalText.replace('.', decimalSeparator);
}
