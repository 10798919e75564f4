import type { EntryRowError, EntryRowErrorCode } from '@loadcall/shared/models/entryImport';

type ErrorValues = EntryRowError['values'];

const MESSAGE_BUILDERS: Record<EntryRowErrorCode, (values: ErrorValues) => string> = {
  name_missing: () => 'the name is missing',
  text_too_long: ({ value, limit }) => `"${value}" exceeds ${limit} characters`,
  extra_cells: () => 'the row has more cells than the header; quote values that contain the separator',
  formula_error: ({ value }) => `a cell holds the formula error ${value}`,
  unknown_gender: ({ value }) => `gender "${value}" is not recognised; use M, F or X`,
  too_many_classes: ({ limit }) => `an athlete may have at most ${limit} classes`,
  unknown_sport: ({ value }) => `"${value}" is not a sport of this event that the caller organises`,
  duplicate_name: ({ name, otherRowNumber }) =>
    `"${name}" is also in row ${otherRowNumber}; remove one row, or give two athletes different bibs`,
  conflicting_rows: ({ name, otherRowNumber }) =>
    `"${name}" has another delegation or gender in row ${otherRowNumber}`,
  ambiguous_name: ({ name }) => `several athletes are named "${name}"; add the bib`,
  bib_taken: ({ bib }) => `bib ${bib} belongs to another athlete`,
  athlete_in_other_sport: ({ name }) =>
    `changing "${name}" requires the organiser role in all of the athlete's sports`,
  team_too_large: ({ name, limit }) => `team "${name}" exceeds ${limit} members`,
};

export function buildRowError(
  rowNumber: number,
  code: EntryRowErrorCode,
  values: ErrorValues = {},
): EntryRowError {
  return { rowNumber, code, values, message: MESSAGE_BUILDERS[code](values) };
}
