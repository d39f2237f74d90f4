/** Formats an API decimal string: "-1234.5" becomes "-R$ 1.234,50", with a no-break space. */
export function formatMoney(amount: string): string {
  const sign = isNegativeAmount(amount) ? '-' : '';
  const [units = '0', cents = ''] = amount.replace('-', '').split('.');
  const groupedUnits = units.replace(/\B(?=(\d{3})+$)/g, '.');
  return `${sign}R$\u00a0${groupedUnits},${cents.padEnd(2, '0')}`;
}

export function isZeroAmount(amount: string): boolean {
  return !/[1-9]/.test(amount);
}

export function isNegativeAmount(amount: string): boolean {
  return amount.startsWith('-') && !isZeroAmount(amount);
}
