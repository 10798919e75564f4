import { TextLayer, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

// Mobile Safari leaves a canvas blank above about 16 million pixels, and limits their sum.
const MAX_CANVAS_PIXEL_COUNT = 8_000_000;
// Keeps text sharp under a moderate pinch zoom.
const OVERSAMPLING_FACTOR = 1.5;

/** Returns the page's picture and its text layer, for an element that is `width` CSS pixels wide. */
export async function drawPage(page: PDFPageProxy, width: number): Promise<HTMLElement[]> {
  const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
  const pixelRatio = Math.min(
    devicePixelRatio * OVERSAMPLING_FACTOR,
    Math.sqrt(MAX_CANVAS_PIXEL_COUNT / (viewport.width * viewport.height)),
  );
  const canvasViewport = viewport.clone({ scale: viewport.scale * pixelRatio });
  const canvas = document.createElement('canvas');
  canvas.width = canvasViewport.width;
  canvas.height = canvasViewport.height;
  await page.render({ canvas, viewport: canvasViewport }).promise;

  const text = document.createElement('div');
  text.className = 'pdf-text';
  text.style.cssText = `--total-scale-factor: ${viewport.scale}; --scale-round-x: 1px; --scale-round-y: 1px`;
  await new TextLayer({ container: text, viewport, textContentSource: page.streamTextContent() }).render();
  return [canvas, text];
}
