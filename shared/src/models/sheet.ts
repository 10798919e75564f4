export interface SheetRowError<Code extends string = string> {
  /** As the user's spreadsheet numbers the row. */
  rowNumber: number;
  code: Code;
  /** Values for the placeholders of the translated message. */
  values: Record<string, string | number>;
  /** In English, without the row number. */
  message: string;
}

/** The `details` of an `invalid_sheet_rows` error. `rowErrors` holds the first 100. */
export interface SheetRowErrors<Code extends string = string> {
  rowErrors: SheetRowError<Code>[];
  rowErrorCount: number;
}
