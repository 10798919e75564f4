import { getDocument, PDFWorker, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { BundledDataFactory } from './bundledData';
import { drawPage } from './drawPage';
import { PAGE_STYLES } from './pageStyles';
import type { PdfView } from './protocol';

let worker: PDFWorker | undefined;

export function startWorker(scriptUrl: string): void {
  worker = PDFWorker.create({ port: new Worker(scriptUrl) });
}

function setPageShape(element: HTMLElement, page: PDFPageProxy): void {
  const { width, height } = page.getViewport({ scale: 1 });
  element.style.aspectRatio = `${width} / ${height}`;
}

/** Only the pages near the visible area hold a canvas, so memory does not grow with the page count. */
export async function openPdf(container: HTMLElement, bytes: ArrayBuffer): Promise<PdfView> {
  const pdf = await getDocument({
    data: bytes,
    worker,
    BinaryDataFactory: BundledDataFactory,
    isEvalSupported: false,
  }).promise;
  const firstPage = await pdf.getPage(1);
  const pageElements = Array.from({ length: pdf.numPages }, () => {
    const element = Object.assign(document.createElement('div'), { className: 'pdf-page' });
    setPageShape(element, firstPage);
    return element as HTMLElement;
  });
  const nearbyElements = new Set<HTMLElement>();

  async function showPage(element: HTMLElement): Promise<void> {
    const width = element.clientWidth;
    // The screen is hidden behind another one.
    if (width === 0) return;
    try {
      const page = await pdf.getPage(pageElements.indexOf(element) + 1);
      setPageShape(element, page);
      const layers = await drawPage(page, width);
      page.cleanup();
      if (nearbyElements.has(element) && element.clientWidth === width) element.replaceChildren(...layers);
    } catch (error) {
      // Closing the view cancels the pages in progress.
      if (nearbyElements.has(element)) throw error;
    }
  }

  function handleIntersection({ target, isIntersecting }: IntersectionObserverEntry): void {
    const element = target as HTMLElement;
    if (isIntersecting) {
      nearbyElements.add(element);
      void showPage(element);
    } else {
      nearbyElements.delete(element);
      element.replaceChildren();
    }
  }

  const intersections = new IntersectionObserver((entries) => entries.forEach(handleIntersection), {
    root: container,
    rootMargin: '100%',
  });
  const resizes = new ResizeObserver(() => nearbyElements.forEach((element) => void showPage(element)));
  const pageList = Object.assign(document.createElement('div'), { className: 'pdf-pages' });
  pageList.append(
    Object.assign(document.createElement('style'), { textContent: PAGE_STYLES }),
    ...pageElements,
  );
  container.append(pageList);
  resizes.observe(pageList);
  for (const element of pageElements) intersections.observe(element);

  return {
    pageCount: pdf.numPages,
    setZoom(zoom) {
      const scrollFraction = container.scrollTop / container.scrollHeight;
      pageList.style.setProperty('--pdf-zoom', String(zoom));
      container.scrollTop = scrollFraction * container.scrollHeight;
    },
    close() {
      intersections.disconnect();
      resizes.disconnect();
      nearbyElements.clear();
      pageList.remove();
      void pdf.destroy();
    },
  };
}
