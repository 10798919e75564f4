import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const wasmBinary = await readFile(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
prepareZXingModule({ overrides: { wasmBinary } });

/** Decodes the QR code in a screenshot of `target`. Like many scanners, it reads only dark on light. */
export async function decodeQrCode(target: Page | Locator) {
  const [barcode] = await readBarcodes(await target.screenshot(), { formats: ['QRCode'], tryInvert: false });
  return barcode?.text;
}
