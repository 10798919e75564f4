import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import readerWasm from 'zxing-wasm/reader/zxing_reader.wasm';

// By default the QR reader downloads its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(readerWasm).uri } });

export { Camera, CameraView } from 'expo-camera';
