// Prints the text of each barcode in the PNG on standard input, one per line.
const { readFileSync } = require('node:fs');
const { buffer } = require('node:stream/consumers');
const { prepareZXingModule, readBarcodes } = require('zxing-wasm/reader');

// By default the library downloads its WebAssembly module.
const wasmPath = require.resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({
  overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer },
});

buffer(process.stdin)
  .then(image => readBarcodes(new Uint8Array(image)))
  .then(symbols => symbols.forEach(symbol => console.log(symbol.text)));
