import { extractDigits, extractPhoneDigits } from './masks';

function computeCpfCheckDigit(digits: string): number {
  const weightedSum = [...digits].reduce(
    (sum, digit, index) => sum + Number(digit) * (digits.length + 1 - index),
    0,
  );
  const remainder = weightedSum % 11;
  return remainder < 2 ? 0 : 11 - remainder;
}

/** Accepts a CPF with or without punctuation. */
export function isValidCpf(text: string): boolean {
  const digits = extractDigits(text);
  return (
    digits.length === 11 &&
    new Set(digits).size > 1 &&
    computeCpfCheckDigit(digits.slice(0, 9)) === Number(digits[9]) &&
    computeCpfCheckDigit(digits.slice(0, 10)) === Number(digits[10])
  );
}

/** Accepts an area code followed by a nine-digit mobile or an eight-digit landline number. */
export function isValidPhone(text: string): boolean {
  return /^[1-9]{2}(9\d{8}|[2-6]\d{7})$/.test(extractPhoneDigits(text));
}

export function isValidPostalCode(text: string): boolean {
  return extractDigits(text).length === 8;
}

export function isValidEmail(text: string): boolean {
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(text.trim());
}
