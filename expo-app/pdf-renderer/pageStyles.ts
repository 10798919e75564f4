/** pdf.js positions the invisible, selectable text of `.pdf-text` through the custom properties used here. */
export const PAGE_STYLES = `
.pdf-pages {
  box-sizing: border-box;
  direction: ltr;
  width: calc(min(100%, 900px) * var(--pdf-zoom, 1));
  margin: 0 auto;
  padding: 8px;
}
.pdf-page { position: relative; margin-bottom: 8px; overflow: hidden; border-radius: 4px; background: white; }
.pdf-page canvas { position: absolute; width: 100%; height: 100%; }
.hiddenCanvasElement { display: none; }
.pdf-text { position: absolute; inset: 0; line-height: 1; transform-origin: 0 0; text-size-adjust: none; }
.pdf-text[data-main-rotation='90'] { transform: rotate(90deg) translateY(-100%); }
.pdf-text[data-main-rotation='180'] { transform: rotate(180deg) translate(-100%, -100%); }
.pdf-text[data-main-rotation='270'] { transform: rotate(270deg) translateX(-100%); }
.pdf-text > * {
  position: absolute;
  color: transparent;
  white-space: pre;
  font-size: calc(var(--total-scale-factor) * var(--min-font-size) * var(--font-height));
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size)));
  transform-origin: 0 0;
}`;
