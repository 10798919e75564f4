import type { Competition } from '@loadcall/shared/models/competition';
import type { EntryImportOptions, EntryImportSummary } from '@loadcall/shared/models/entryImport';
import { hasNameField } from '@loadcall/shared/roster/entryFields';
import { ApiError } from '../../../errors';
import { readSheet, type SheetRow } from '../../../services/sheets/sheetReader';
import { matchHeadings } from './entryColumns';

interface EntrySheet extends Pick<EntryImportSummary, 'columns' | 'hasKnownHeadings' | 'hasNameColumn'> {
  rows: SheetRow[];
}

function isHeaderRow(cells: string[]): boolean {
  return hasNameField(matchHeadings(cells));
}

export async function readEntrySheet(
  body: unknown,
  competition: Competition,
  options: EntryImportOptions,
): Promise<EntrySheet> {
  // Any row may be the header of a sheet whose headings are unknown: the user then assigns the columns.
  const { header, leadingRows, rows: trailingRows } = await readSheet(body, isHeaderRow, () => true);
  const rows = options.headings ? trailingRows : [...leadingRows, header, ...trailingRows];
  const hasKnownHeadings = isHeaderRow(header.cells);
  if (hasKnownHeadings && rows.length === 0) {
    throw new ApiError('sheet_empty', 'The sheet has no rows below its header');
  }

  const fields =
    options.columns ??
    matchHeadings(header.cells).map((field) => (field === 'sport' && !competition.eventId ? null : field));
  const columns = header.cells.map((heading, index) => ({ heading, field: fields[index] ?? null }));
  return { rows, columns, hasKnownHeadings, hasNameColumn: hasNameField(columns.map(({ field }) => field)) };
}
