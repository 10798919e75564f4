export interface PdfView {
  pageCount: number;
  /** 1 fits a page to the container's width. */
  setZoom: (zoom: number) => void;
  close: () => void;
}

/** What the bundled script exposes as the global `pdfRenderer`. */
export interface PdfRenderer {
  /** Moves parsing to a worker that runs the same script, from `scriptUrl`. */
  startWorker: (scriptUrl: string) => void;
  /** Draws the pages in `container`, which scrolls. Rejects for a damaged or password-protected file. */
  openPdf: (container: HTMLElement, bytes: ArrayBuffer) => Promise<PdfView>;
}

/** From the app to the renderer's page in a WebView. */
export type PdfCommand = { type: 'open'; base64: string } | { type: 'zoom'; zoom: number };

/** From the renderer's page to the app. */
export type PdfEvent = { type: 'ready' } | { type: 'opened'; pageCount: number } | { type: 'failed' };
