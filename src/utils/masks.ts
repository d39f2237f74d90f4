export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Fills each `0` of `pattern` with the next digit of `text`, and stops after the last digit. */
export function applyMask(text: string, pattern: string): string {
  const digits = [...extractDigits(text)];
  let maskedText = '';
  for (const character of pattern) {
    if (digits.length === 0) {
      break;
    }
    maskedText += character === '0' ? digits.shift() : character;
  }
  return maskedText;
}

export function formatCpf(text: string): string {
  return applyMask(text, '000.000.000-00');
}

export function formatPostalCode(text: string): string {
  return applyMask(text, '00000-000');
}

/** Returns the area code and number. Autofill and pasted contacts often add 0 or the country code. */
export function extractPhoneDigits(text: string): string {
  const digits = extractDigits(text).replace(/^0/, '');
  // 55 is an area code too, and the mask puts that in parentheses.
  const hasCountryCode =
    text.includes('+55') ||
    (!text.startsWith('(') && /^55\d{10,11}$/.test(digits));
  return hasCountryCode ? digits.slice(2) : digits;
}

export function formatPhone(text: string): string {
  const digits = extractPhoneDigits(text);
  const isMobile = digits.length > 10;
  return applyMask(digits, isMobile ? '(00) 00000-0000' : '(00) 0000-0000');
}
