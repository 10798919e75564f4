import type { SheetRowError, SheetRowErrors } from '@loadcall/shared/models/sheet';
import { ApiError } from '../../errors';

const MAX_REPORTED_ROW_ERROR_COUNT = 100;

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
