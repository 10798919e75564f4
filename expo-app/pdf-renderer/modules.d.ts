declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';

declare module 'pdfjs-dist/wasm/*' {
  const bytes: Uint8Array;
  export default bytes;
}

declare module 'pdfjs-dist/standard_fonts/*' {
  const bytes: Uint8Array;
  export default bytes;
}

declare module '*/page.html' {
  const assetId: number;
  export default assetId;
}
