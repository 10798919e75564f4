import * as Print from 'expo-print';
import { buildPrintDocument, type PrintSheet } from '@/utils/printing/printDocument';

// In points. iOS lays a sheet out on US Letter without margins unless it gets these, whatever `@page` says.
const MARGIN = 34;
const A4_PAGE = {
  width: 595,
  height: 842,
  margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
};

/** Opens the system's print dialog, which can also save a PDF file. */
export async function printSheet(sheet: PrintSheet): Promise<void> {
  const options = { ...A4_PAGE, html: buildPrintDocument(sheet), orientation: sheet.orientation };
  await Print.printAsync(options).catch((error: { code?: string }) => {
    // iOS rejects with this code when the user cancels the dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
