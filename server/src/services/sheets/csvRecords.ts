import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import {
  MAX_SHEET_COLUMN_COUNT,
  MAX_SHEET_MEGABYTES,
  MAX_SHEET_ROW_COUNT,
} from '@loadcall/shared/constants/sheets';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { ApiError } from '../../errors';

const CHUNK_BYTE_COUNT = 2048;
const SAMPLE_CHARACTER_COUNT = 64 * 1024;
const PARSE_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

function buildQuoteError(rowNumber: number): ApiError {
  return new ApiError('sheet_quote_unclosed', `Row ${rowNumber}: a quotation mark is not closed`, {
    rowNumber,
  });
}

function buildSizeError(): ApiError {
  return new ApiError(
    'sheet_too_large',
    `A sheet may have at most ${MAX_SHEET_ROW_COUNT} rows and ${MAX_SHEET_COLUMN_COUNT} columns`,
    { megabytes: MAX_SHEET_MEGABYTES, rows: MAX_SHEET_ROW_COUNT, columns: MAX_SHEET_COLUMN_COUNT },
  );
}

/** Two stray quotation marks turn the rows between them into one cell, with a row's delimiters on each line. */
function containsRows(cell: string, delimiter: string, columnCount: number): boolean {
  const lineBreakCount = cell.match(/[\r\n]+/g)?.length ?? 0;
  const rowDelimiterCount = lineBreakCount * (columnCount - 1);
  return rowDelimiterCount > 0 && cell.split(delimiter).length > rowDelimiterCount;
}

/** Yields to the event loop after each chunk, so that a large sheet does not delay live updates. */
async function* splitIntoChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    yield bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    await setImmediate();
  }
}

/** Never throws, because `delimiter` is only a candidate. */
export function parseLeadingRecords(text: string, delimiter: string, recordCount: number): string[][] {
  const options = { ...PARSE_OPTIONS, delimiter, to: recordCount, skip_records_with_error: true };
  return parseSync(text.slice(0, SAMPLE_CHARACTER_COUNT), options);
}

/** Throws at the first record that exceeds a limit or has a stray quotation mark. */
export async function parseRecords(
  text: string,
  delimiter: string,
  columnCount: number,
): Promise<string[][]> {
  const parser = Readable.from(splitIntoChunks(Buffer.from(text))).pipe(
    parse({ ...PARSE_OPTIONS, delimiter }),
  );
  const records: string[][] = [];
  try {
    for await (const record of parser as AsyncIterable<string[]>) {
      const rowNumber = records.push(record);
      if (rowNumber > MAX_SHEET_ROW_COUNT || record.length > MAX_SHEET_COLUMN_COUNT) throw buildSizeError();
      if (record.some((cell) => containsRows(cell, delimiter, columnCount))) throw buildQuoteError(rowNumber);
    }
  } catch (error) {
    throw error instanceof CsvError ? buildQuoteError(Number(error.records) + 1) : error;
  }
  return records;
}
