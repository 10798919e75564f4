import dingbatsFont from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb';
import symbolFont from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb';
import jbig2Decoder from 'pdfjs-dist/wasm/jbig2.wasm';
import jpeg2000Decoder from 'pdfjs-dist/wasm/openjpeg.wasm';

// Scanned pages need the decoders. System fonts replace every standard font except these two.
const BYTES_BY_FILE_NAME: Record<string, Uint8Array> = {
  'FoxitDingbats.pfb': dingbatsFont,
  'FoxitSymbol.pfb': symbolFont,
  'jbig2.wasm': jbig2Decoder,
  'openjpeg.wasm': jpeg2000Decoder,
};

/** Replaces the downloads of pdf.js, so that rendering needs no network. */
export class BundledDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const bytes = BYTES_BY_FILE_NAME[filename];
    if (!bytes) throw new Error(`${filename} is not bundled with the PDF renderer`);
    return bytes;
  }
}
