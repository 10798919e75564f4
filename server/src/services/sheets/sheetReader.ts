import { ApiError } from '../../errors';
import { mapInSlices } from '../mapInSlices';
import { parseLeadingRecords, parseRecords } from './csvRecords';

export interface SheetRow {
  /** As the user's spreadsheet numbers the row, counting title rows and empty rows. */
  rowNumber: number;
  cells: string[];
}

interface Sheet {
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
  return delimiters
    .flatMap((delimiter) =>
      parseLeadingRecords(text, delimiter, MAX_HEADER_ROW_NUMBER).map((record, index) => {
        const cells = record.map(normalizeCell);
        return { delimiter, header: { rowNumber: index + 1, cells }, width: cells.filter(Boolean).length };
      }),
    )
    .filter(({ header, width }) => width > 0 && isHeaderRow(header.cells))
    .sort((first, second) => second.width - first.width)[0];
}

/**
 * Reads a CSV file or cells pasted from a spreadsheet. `body` is the result of `parseSheetBody`.
 * `isFallbackHeaderRow` applies only if `isHeaderRow` accepts no row.
 */
export async function readSheet(
  body: unknown,
  isHeaderRow: HeaderPredicate,
  isFallbackHeaderRow?: HeaderPredicate,
): Promise<Sheet> {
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
  const columnCount = header.cells.length;
  const records = await parseRecords(text, delimiter, columnCount);
  const normalizedRecords = await mapInSlices(records, (record) => {
    const padding = Array<string>(Math.max(0, columnCount - record.length)).fill('');
    return [...record.map(normalizeCell), ...padding];
  });
  const filledRows = normalizedRecords
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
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
