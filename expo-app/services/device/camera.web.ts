import { Asset } from 'expo-asset';
import type * as expoCamera from 'expo-camera';
import readerWasm from 'zxing-wasm/reader/zxing_reader.wasm';

/** Downloads the camera and the QR reader, which are not part of the first load. */
export async function loadCamera(): Promise<typeof expoCamera> {
  const [camera, { prepareZXingModule }] = await Promise.all([
    import('expo-camera'),
    import('barcode-detector'),
  ]);
  // By default the QR reader downloads its WebAssembly from a CDN.
  prepareZXingModule({ overrides: { locateFile: getReaderUrl } });
  return camera;
}

function getReaderUrl(): string {
  return Asset.fromModule(readerWasm).uri;
}
