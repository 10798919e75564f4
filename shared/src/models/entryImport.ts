import { z } from 'zod';
import { ENTRY_FIELDS, type EntryField } from '../constants/roster';
import { MAX_SHEET_COLUMN_COUNT } from '../constants/sheets';
import type { AthleteInput } from './roster';
import type { SheetRowError, SheetRowErrors } from './sheet';
import { hasDistinctItems } from './fields';

function hasDistinctFields(fields: (EntryField | null)[]): boolean {
  return hasDistinctItems(fields.filter((field) => field !== null && field !== 'class'));
}

export const entryImportOptionsSchema = z.object({
  preview: z.stringbool().default(false),
  /** False when the sheet's first row is an athlete. */
  headings: z.stringbool().default(true),
  /** The field of each column, such as `name,,bib`, in place of matching by heading. */
  columns: z
    .string()
    .transform((columns) => columns.split(',').map((field) => field || null))
    .pipe(z.array(z.enum(ENTRY_FIELDS).nullable()).max(MAX_SHEET_COLUMN_COUNT))
    .refine(hasDistinctFields, 'Only class may be given for several columns')
    .optional(),
});
export type EntryImportOptions = z.output<typeof entryImportOptionsSchema>;

export type EntryRowErrorCode =
  | 'name_missing'
  | 'text_too_long'
  | 'extra_cells'
  | 'formula_error'
  | 'unknown_gender'
  | 'too_many_classes'
  | 'unknown_sport'
  | 'duplicate_name'
  | 'conflicting_rows'
  | 'ambiguous_name'
  | 'bib_taken'
  | 'athlete_in_other_sport'
  | 'team_too_large';

export type EntryRowError = SheetRowError<EntryRowErrorCode>;

export interface EntryColumn {
  heading: string;
  /** Null for a column that is not imported. */
  field: EntryField | null;
}

/** `entered` is an athlete of the event who joins a further sport. */
export type EntryOutcome = 'added' | 'entered' | 'updated' | 'unchanged';

export interface ImportedAthlete extends AthleteInput {
  rowNumber: number;
  outcome: EntryOutcome;
  teamNames: string[];
  sportNames: string[];
}

export interface EntryImportSummary extends SheetRowErrors<EntryRowErrorCode> {
  columns: EntryColumn[];
  hasKnownHeadings: boolean;
  hasNameColumn: boolean;
  athletes: ImportedAthlete[];
  athleteCounts: Record<EntryOutcome, number>;
  addedTeamCount: number;
}
