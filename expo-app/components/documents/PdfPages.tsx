import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import rendererPage from '@/pdf-renderer/dist/page.html';
import type { PdfCommand, PdfEvent } from '@/pdf-renderer/protocol';

export interface PdfPagesProps {
  /** Of a file on the device. */
  uri: string;
  title: string;
  zoom: number;
  onOpen: (pageCount: number) => void;
  onError: (error: Error) => void;
}

async function readRendererPage(): Promise<string> {
  const asset = await Asset.fromModule(rendererPage).downloadAsync();
  return new File(asset.localUri ?? asset.uri).text();
}

function sendCommand(webView: WebView | null, command: PdfCommand): void {
  webView?.postMessage(JSON.stringify(command));
}

/** Android's WebView shows no PDFs by itself, so it runs the renderer that ships with the app. */
export function PdfPages({ uri, title, zoom, onOpen, onError }: PdfPagesProps): ReactElement | null {
  const [html, setHtml] = useState<string | null>(null);
  const webViewRef = useRef<WebView>(null);
  useEffect(() => void readRendererPage().then(setHtml, onError), [onError]);
  useEffect(() => sendCommand(webViewRef.current, { type: 'zoom', zoom }), [zoom]);

  function reportFailure(): void {
    onError(new Error('The PDF renderer could not open the file'));
  }

  async function handleMessage({ nativeEvent }: WebViewMessageEvent): Promise<void> {
    const event = JSON.parse(nativeEvent.data) as PdfEvent;
    if (event.type === 'opened') return onOpen(event.pageCount);
    if (event.type === 'failed') return reportFailure();
    sendCommand(webViewRef.current, { type: 'open', base64: await new File(uri).base64() });
  }

  if (html === null) return null;
  return (
    <WebView
      ref={webViewRef}
      accessibilityLabel={title}
      source={{ html }}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={(message) => handleMessage(message).catch(onError)}
      onContentProcessDidTerminate={reportFailure}
      onRenderProcessGone={reportFailure}
      // The system's text size would move the selectable text away from the drawn page.
      textZoom={100}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
