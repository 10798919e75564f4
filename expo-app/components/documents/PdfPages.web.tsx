import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { PdfView } from '@/pdf-renderer/protocol';
import { loadPdfRenderer } from '@/services/documents/pdfRendererScript';
import { readFileBytes } from '@/services/files/fileContent';
import type { PdfPagesProps } from './PdfPages';

async function openView(container: HTMLElement, uri: string): Promise<PdfView> {
  const [renderer, bytes] = await Promise.all([loadPdfRenderer(), readFileBytes(uri)]);
  return renderer.openPdf(container, bytes);
}

export function PdfPages({ uri, title, zoom, onOpen, onError }: PdfPagesProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [view, setView] = useState<PdfView | null>(null);

  useEffect(() => {
    if (!containerRef.current) return undefined;
    const opening = openView(containerRef.current, uri).then((openedView) => {
      setView(openedView);
      onOpen(openedView.pageCount);
      return openedView;
    }, onError);
    return () => void opening.then((openedView) => openedView?.close());
  }, [uri, onOpen, onError]);
  useEffect(() => view?.setZoom(zoom), [view, zoom]);

  const style = { position: 'absolute', inset: 0, overflow: 'auto scroll', direction: 'ltr' } as const;
  return <div ref={containerRef} role="document" aria-label={title} tabIndex={0} style={style} />;
}
