import { openPdf } from './openPdf';
import type { PdfCommand, PdfEvent, PdfView } from './protocol';

declare const ReactNativeWebView: { postMessage: (message: string) => void };

function sendEvent(event: PdfEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

/** Runs the app's commands in the page that a phone's WebView shows. */
export function connectToApp(container: HTMLElement): void {
  let view: PdfView | undefined;

  async function runCommand(command: PdfCommand): Promise<void> {
    if (command.type === 'zoom') return view?.setZoom(command.zoom);
    const response = await fetch(`data:application/pdf;base64,${command.base64}`);
    view = await openPdf(container, await response.arrayBuffer());
    sendEvent({ type: 'opened', pageCount: view.pageCount });
  }

  // Android dispatches the message on `document` without bubbling, and iOS on `window`.
  window.addEventListener(
    'message',
    ({ data }) => runCommand(JSON.parse(data) as PdfCommand).catch(() => sendEvent({ type: 'failed' })),
    { capture: true },
  );
  sendEvent({ type: 'ready' });
}
