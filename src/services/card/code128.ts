import JsBarcode from 'jsbarcode';

/** Returns the modules of a Code 128 symbol, `1` for black and `0` for white, without quiet zones. */
export function encodeCode128(value: string): string {
  const target: { encodings?: { data: string }[] } = {};
  JsBarcode(target, value, { format: 'CODE128' });
  return (target.encodings ?? []).map(encoding => encoding.data).join('');
}
