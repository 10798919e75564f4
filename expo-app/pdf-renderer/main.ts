// In a worker this import starts the parser. In a page it registers the parser for use without a worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

export { openPdf, startWorker } from './openPdf';
export { connectToApp } from './webViewBridge';
