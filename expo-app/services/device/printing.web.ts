import { buildPrintDocument, type PrintSheet } from '@/utils/printing/printDocument';

const FRAME_ID = 'print-frame';

/** Opens the browser's print dialog, which can also save a PDF file. */
export async function printSheet(sheet: PrintSheet): Promise<void> {
  // A frame is kept until the next sheet, because mobile browsers return from print() before they print.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.title = sheet.title;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = buildPrintDocument(sheet);
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
