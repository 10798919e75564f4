import { Asset } from 'expo-asset';
import readerWasm from 'zxing-wasm/reader/zxing_reader.wasm';

// By default the QR reader downloads its WebAssembly from a CDN.
// expo-camera imports the reader on demand, and a static import here would move it into the first load.
void import('barcode-detector').then(({ prepareZXingModule }) =>
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(readerWasm).uri } }),
);

export { Camera, CameraView } from 'expo-camera';
