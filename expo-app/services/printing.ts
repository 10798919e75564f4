import * as Print from 'expo-print';
import { buildPrintDocument, type PrintSheet } from '@/utils/printDocument';

/** Opens the system's print dialog, which can also save a PDF file. */
export async function printSheet(sheet: PrintSheet): Promise<void> {
  const options = { html: buildPrintDocument(sheet), orientation: sheet.orientation };
  await Print.printAsync(options).catch((error: { code?: string }) => {
    // iOS rejects with this code when the user cancels the dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
