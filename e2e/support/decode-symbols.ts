import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// By default the library downloads its WebAssembly module.
const wasmPath = require.resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({
  overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer },
});

/** Returns the text of each QR code and barcode in a PNG, by format. */
export async function decodeSymbols(
  image: Buffer,
): Promise<Record<string, string>> {
  const symbols = await readBarcodes(new Uint8Array(image));
  return Object.fromEntries(symbols.map(({ format, text }) => [format, text]));
}
