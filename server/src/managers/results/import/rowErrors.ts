import type { ScoringRules } from '@loadcall/shared/models/discipline';
import type { ImportProblem } from '@loadcall/shared/models/results';
import type { SheetRowError } from '@loadcall/shared/models/sheet';
import { describeScoreProblem } from '../scores';

const MAX_QUOTED_LENGTH = 60;

export type ImportRowError = SheetRowError<ImportProblem>;

function describeProblem(code: ImportProblem, value: string, rules: ScoringRules): string {
  switch (code) {
    case 'invalid_entrant':
      return 'the name is missing, or the name, bib, delegation or class is too long';
    case 'ambiguous_name':
      return `"${value}" matches several entrants; add a bib or class column`;
    case 'bib_mismatch':
      return `the bib and the name "${value}" do not belong together in the roster`;
    case 'delegation_mismatch':
      return `the roster has "${value}" in another delegation`;
    case 'duplicate_entrant':
      return `"${value}" is already in another row; people with the same name need different bibs`;
    case 'unknown_round':
      return `the discipline takes no scores for column "${value}"`;
    case 'duplicate_column':
      return `column "${value}" repeats a round`;
    case 'extra_cells':
      return 'the row has more cells than the header, as when a decimal comma is not quoted';
    default:
      return describeScoreProblem(code, value, rules);
  }
}

export function buildRowError(
  rowNumber: number,
  code: ImportProblem,
  text: string,
  rules: ScoringRules,
): ImportRowError {
  const value = text.slice(0, MAX_QUOTED_LENGTH);
  return { rowNumber, code, values: { value }, message: describeProblem(code, value, rules) };
}
