import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// By default the library downloads its WebAssembly.
const wasmPath = createRequire(__filename).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasmPath) } });

/** Reads a PNG with ZXing, which shares no code with the app's encoders. */
export function decodeBarcodes(png) {
  return readBarcodes(png, { textMode: 'Plain', tryInvert: false, maxNumberOfSymbols: 1 });
}
