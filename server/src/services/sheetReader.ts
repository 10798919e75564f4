import {
  MAX_SHEET_BYTE_COUNT,
  MAX_SHEET_COLUMN_COUNT,
  MAX_SHEET_MEGABYTES,
  MAX_SHEET_ROW_COUNT,
} from '@loadcall/shared/constants/sheets';
import type { SheetRowError, SheetRowErrors } from '@loadcall/shared/models/sheet';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import express from 'express';
import { ApiError } from '../errors';

export interface SheetRow {
  /** As the user's spreadsheet numbers the row, counting title rows and empty rows. */
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  header: SheetRow;
  /** The non-empty rows below the header, each with at least as many cells as the header. */
  rows: SheetRow[];
  /** The non-empty rows above the header. */
  leadingRows: SheetRow[];
  delimiter: string;
}

type HeaderPredicate = (cells: string[]) => boolean;

// Tab comes first so that it wins in a sheet of one column, whose cells may contain commas.
const DELIMITERS = ['\t', ';', ',', '|'];
const DELIMITER_HINT_PATTERN = /^"?sep=([^"\r\n])"?[,;\t]*(?:\r\n|\r|\n)/i;
const MAX_HEADER_ROW_NUMBER = 50;
const HEADER_SEARCH_CHARACTER_COUNT = 64 * 1024;
const MAX_REPORTED_ROW_ERROR_COUNT = 100;
const PARSE_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/** The `bodyParser` of a route whose body is a sheet, with any content type. */
export const parseSheetBody = express.raw({ type: () => true, limit: MAX_SHEET_BYTE_COUNT });

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ApiError('sheet_not_utf8', 'The file is not UTF-8 text. Save it as "CSV UTF-8".');
  }
}

function normalizeCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\u200B\u200E\u200F]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/^ ?"([^"]*)" ?$/, '$1')
    .trim();
}

/** Among the rows that `isHeaderRow` accepts under any delimiter, selects the first with the most headings. */
function findHeader(
  text: string,
  delimiters: string[],
  isHeaderRow: HeaderPredicate,
): Pick<Sheet, 'header' | 'delimiter'> | undefined {
  const sample = text.slice(0, HEADER_SEARCH_CHARACTER_COUNT);
  const options = { ...PARSE_OPTIONS, to: MAX_HEADER_ROW_NUMBER, skip_records_with_error: true };
  return delimiters
    .flatMap((delimiter) =>
      parse(sample, { ...options, delimiter }).map((record, index) => {
        const cells = record.map(normalizeCell);
        return { delimiter, header: { rowNumber: index + 1, cells }, width: cells.filter(Boolean).length };
      }),
    )
    .filter(({ header, width }) => width > 0 && isHeaderRow(header.cells))
    .sort((first, second) => second.width - first.width)[0];
}

function buildQuoteError(rowNumber: number): ApiError {
  return new ApiError('sheet_quote_unclosed', `Row ${rowNumber}: a quotation mark is not closed`, {
    rowNumber,
  });
}

function parseRecords(text: string, delimiter: string): string[][] {
  try {
    return parse(text, { ...PARSE_OPTIONS, delimiter, to: MAX_SHEET_ROW_COUNT + 1 });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw buildQuoteError(Number(error.records) + 1);
  }
}

/** Two stray quotation marks turn the rows between them into one cell, with a row's delimiters on each line. */
function assertNoQuotedRows(records: string[][], delimiter: string, columnCount: number): void {
  function containsRows(cell: string): boolean {
    const lineBreakCount = cell.match(/[\r\n]+/g)?.length ?? 0;
    const rowDelimiterCount = lineBreakCount * (columnCount - 1);
    return rowDelimiterCount > 0 && cell.split(delimiter).length > rowDelimiterCount;
  }
  const index = records.findIndex((record) => record.some(containsRows));
  if (index >= 0) throw buildQuoteError(index + 1);
}

function assertWithinLimits(records: string[][]): void {
  const isTooWide = records.some((record) => record.length > MAX_SHEET_COLUMN_COUNT);
  if (records.length <= MAX_SHEET_ROW_COUNT && !isTooWide) return;
  throw new ApiError(
    'sheet_too_large',
    `A sheet may have at most ${MAX_SHEET_ROW_COUNT} rows and ${MAX_SHEET_COLUMN_COUNT} columns`,
    { megabytes: MAX_SHEET_MEGABYTES, rows: MAX_SHEET_ROW_COUNT, columns: MAX_SHEET_COLUMN_COUNT },
  );
}

/**
 * Reads a CSV file or cells pasted from a spreadsheet. `body` is the result of `parseSheetBody`.
 * `isFallbackHeaderRow` applies only if `isHeaderRow` accepts no row.
 */
export function readSheet(
  body: unknown,
  isHeaderRow: HeaderPredicate,
  isFallbackHeaderRow?: HeaderPredicate,
): Sheet {
  const decodedText = body instanceof Uint8Array ? decodeText(body) : '';
  const hintedDelimiter = DELIMITER_HINT_PATTERN.exec(decodedText)?.[1];
  // Excel hides the `sep=` line, so it has no row number.
  const text = decodedText.replace(DELIMITER_HINT_PATTERN, '').trimEnd();
  if (text === '') throw new ApiError('sheet_empty', 'The sheet is empty');

  const delimiters = hintedDelimiter ? [hintedDelimiter] : DELIMITERS;
  const match =
    findHeader(text, delimiters, isHeaderRow) ??
    (isFallbackHeaderRow && findHeader(text, delimiters, isFallbackHeaderRow));
  if (!match) {
    throw new ApiError(
      'sheet_header_missing',
      `None of the first ${MAX_HEADER_ROW_NUMBER} rows has the required column headings`,
    );
  }

  const { header, delimiter } = match;
  const records = parseRecords(text, delimiter);
  assertWithinLimits(records);
  assertNoQuotedRows(records, delimiter, header.cells.length);
  const filledRows = records
    .map((record, index) => ({
      rowNumber: index + 1,
      cells: Array.from({ length: Math.max(record.length, header.cells.length) }, (_, columnIndex) =>
        normalizeCell(record[columnIndex] ?? ''),
      ),
    }))
    .filter(({ cells }) => cells.some(Boolean))
    // Lists that were joined, or laid out for printing, repeat the header.
    .filter(({ cells }) => header.cells.some((heading, columnIndex) => heading !== cells[columnIndex]));
  return {
    header,
    rows: filledRows.filter(({ rowNumber }) => rowNumber > header.rowNumber),
    leadingRows: filledRows.filter(({ rowNumber }) => rowNumber < header.rowNumber),
    delimiter,
  };
}

export function summarizeRowErrors<Code extends string>(errors: SheetRowError<Code>[]): SheetRowErrors<Code> {
  const sortedErrors = [...errors].sort((first, second) => first.rowNumber - second.rowNumber);
  return { rowErrors: sortedErrors.slice(0, MAX_REPORTED_ROW_ERROR_COUNT), rowErrorCount: errors.length };
}

/** Throws `invalid_sheet_rows`, naming each row, unless `errors` is empty. */
export function assertNoRowErrors(errors: SheetRowError[]): void {
  if (errors.length === 0) return;
  const { rowErrors, rowErrorCount } = summarizeRowErrors(errors);
  const messages = rowErrors.map(({ rowNumber, message }) => `Row ${rowNumber}: ${message}`);
  if (rowErrorCount > rowErrors.length) messages.push(`and ${rowErrorCount - rowErrors.length} more`);
  throw new ApiError('invalid_sheet_rows', messages.join('; '), { rowErrors, rowErrorCount });
}
