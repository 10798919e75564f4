import type { ScoringRules } from '@loadcall/shared/models/discipline';
import type { Cell } from '@loadcall/shared/models/results';
import { toShownUnit } from '@loadcall/shared/scoring/cells';
import { formatCell, formatTotal } from '@loadcall/shared/scoring/formatScore';
import { isolateText } from '@/utils/text/bidi';
import type { Formatter } from '@/utils/text/format';

export const BLANK_TEXT = '–';

export interface ScoreFormat {
  decimalSeparator: string;
  formatCell: (cell: Cell) => string;
  formatTotal: (total: number) => string;
  formatGap: (gap: number) => string;
  formatAverage: (total: number, roundCount: number) => string;
}

/** Writes a discipline's scores with the decimal separator of the user's language. */
export function createScoreFormat(rules: ScoringRules, { formatNumber }: Formatter): ScoreFormat {
  const decimalSeparator = formatNumber(1.5).charAt(1);
  const localizeDecimal = (text: string): string => text.replace('.', decimalSeparator);
  const averageDecimals = Math.max(1, rules.decimals);
  return {
    decimalSeparator,
    formatCell: (cell) => localizeDecimal(formatCell(cell, rules)) || BLANK_TEXT,
    formatTotal: (total) => localizeDecimal(formatTotal(total, rules)),
    formatGap: (gap) =>
      isolateText((gap < 0 ? '−' : '+') + localizeDecimal(formatTotal(Math.abs(gap), rules))),
    formatAverage: (total, roundCount) =>
      formatNumber(toShownUnit(total, rules.decimals) / roundCount, {
        minimumFractionDigits: averageDecimals,
        maximumFractionDigits: averageDecimals,
      }),
  };
}
