import {
  MAX_SHEET_BYTE_COUNT,
  MAX_SHEET_COLUMN_COUNT,
  MAX_SHEET_MEGABYTES,
  MAX_SHEET_ROW_COUNT,
} from '@loadcall/shared/constants/sheets';
import { sendRequest, type QueryParams } from '@/services/api/httpClient';
import { RequestError } from '@/services/api/requestError';
import { readFileBytes } from '@/services/files/fileContent';
import { pickFile } from '@/services/files/pickFile';

/** Pasted text, or a file's bytes, which the server decodes. */
export type SheetSource = { fileName: null; content: string } | { fileName: string; content: ArrayBuffer };

// Android and Windows label a CSV file in several ways.
const SHEET_MIME_TYPES = ['text/*', 'text/csv', 'application/csv', 'application/vnd.ms-excel'];
const SHEET_TIMEOUT_MS = 60_000;

/** Resolves to null when the user cancels. */
export async function pickSheet(): Promise<SheetSource | null> {
  const file = await pickFile(SHEET_MIME_TYPES);
  if (!file) return null;
  if (file.byteCount > MAX_SHEET_BYTE_COUNT) {
    throw new RequestError({
      code: 'sheet_too_large',
      message: `byteCount (${file.byteCount}) exceeds ${MAX_SHEET_BYTE_COUNT}`,
      details: { megabytes: MAX_SHEET_MEGABYTES, rows: MAX_SHEET_ROW_COUNT, columns: MAX_SHEET_COLUMN_COUNT },
    });
  }
  return { fileName: file.name, content: await readFileBytes(file.uri) };
}

export function sendSheet<Data>(path: string, sheet: SheetSource, params?: QueryParams): Promise<Data> {
  return sendRequest({
    method: 'POST',
    url: path,
    params,
    data: sheet.content,
    headers: { 'Content-Type': 'text/csv; charset=utf-8' },
    timeout: SHEET_TIMEOUT_MS,
  });
}
