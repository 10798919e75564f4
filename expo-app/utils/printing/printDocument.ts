import i18next from 'i18next';
import { html, Html } from './html';

export interface PrintSheet {
  /** The name of the print job and of a saved PDF file. */
  title: string;
  body: Html;
  orientation?: 'portrait' | 'landscape';
}

// Paper is white in both themes, so the style uses ink colors and no theme tokens.
const PRINT_STYLE = `
  * { box-sizing: border-box; }
  body { margin: 0; color: black; background: white; font: 10.5pt/1.35 Inter, system-ui, sans-serif; overflow-wrap: break-word; }
  h1 { margin: 0 0 2mm; font-size: 20pt; line-height: 1.15; }
  h2 { margin: 5mm 0 2mm; font-size: 13pt; break-after: avoid; }
  p { margin: 0 0 1.5mm; }
  table { width: 100%; margin-block: 3mm; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  th, td { padding: 1.6mm 2mm; border-block-end: 0.2mm solid silver; text-align: start; }
  th { border-block-end: 0.5mm solid black; font-size: 9pt; }
  tr { break-inside: avoid; }
  svg { display: block; }
  .muted { color: dimgray; }
  .number { text-align: end; }
  .page + .page { break-before: page; }
  .signatures { display: flex; gap: 12mm; margin-block-start: 20mm; break-inside: avoid; }
  .signatures > * { flex: 1; padding-block-start: 1.5mm; border-block-start: 0.2mm solid black; }
  .code { font: 700 15pt ui-monospace, monospace; letter-spacing: 0.06em; white-space: nowrap; }
  .poster { padding: 10mm 10mm 0; font-size: 16pt; text-align: center; }
  .poster h1 { font-size: 36pt; }
  .poster svg { width: 120mm; margin: 4mm auto; }
  .poster .code { font-size: 44pt; }
  .slips { display: grid; grid-template-columns: 1fr 1fr; }
  .slip { display: flex; align-items: center; gap: 2mm; min-width: 0; padding: 3mm; border: 0.2mm dashed gray; font-size: 9pt; break-inside: avoid; }
  .slip svg { flex: none; width: 36mm; }
  .slip div { min-width: 0; }
  .slip h3 { margin: 0; font-size: 12pt; }
`;

/** A complete HTML document in the app's language and direction. */
export function buildPrintDocument({ title, body, orientation = 'portrait' }: PrintSheet): string {
  const style = new Html(`<style>@page { size: ${orientation}; margin: 12mm; } ${PRINT_STYLE}</style>`);
  return html`<!doctype html>
    <html lang="${i18next.language}" dir="${i18next.dir()}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${style}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
