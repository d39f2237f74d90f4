const BANK_NAMES: Record<string, string> = {
  '001': 'Banco do Brasil',
  '033': 'Santander',
  '104': 'Caixa',
  '237': 'Bradesco',
  '341': 'Itaú',
  '748': 'Sicredi',
  '756': 'Sicoob',
};
const BANK_LINE_LENGTH = 47;

/** Returns "104 · Caixa". A 48-digit collection line names no bank. */
export function describeBank(digitalLine: string): string | undefined {
  if (digitalLine.length !== BANK_LINE_LENGTH) {
    return undefined;
  }
  const code = digitalLine.slice(0, 3);
  return [code, BANK_NAMES[code]].filter(Boolean).join(' · ');
}
