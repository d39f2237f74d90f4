import type { ComponentType, ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-admin';
import {
  extractDigits,
  extractPhoneDigits,
  formatCnpj,
  formatCpf,
  formatMoney,
  formatPhone,
  formatPostalCode,
} from '../../utils/formats';

interface Mask {
  placeholder: string;
  inputMode: 'numeric' | 'tel' | 'text';
  /** Converts the API's value to screen text. */
  format: (value: string) => string;
  /** Converts typed or pasted text to the API's value. */
  parse: (text: string) => string;
}

function createMaskedInput({
  placeholder,
  inputMode,
  format,
  parse,
}: Mask): ComponentType<TextInputProps> {
  return function MaskedInput(props: TextInputProps): ReactElement {
    return (
      <TextInput
        placeholder={placeholder}
        autoComplete="off"
        format={(value: string | null) => (value ? format(value) : '')}
        parse={(text: string) => parse(text) || null}
        slotProps={{ htmlInput: { inputMode } }}
        {...props}
      />
    );
  };
}

/** Digits enter from the right, as in a bank's app: "3800" is "38.00". */
function parseMoney(text: string): string {
  const digits = extractDigits(text).slice(0, 11);
  // "00" is what a backspace leaves of "0,00".
  if (digits === '' || digits === '00') {
    return '';
  }
  const cents = digits.replace(/^0+/, '').padStart(3, '0');
  return `${cents.slice(0, -2)}.${cents.slice(-2)}`;
}

export const CpfInput = createMaskedInput({
  placeholder: '000.000.000-00',
  inputMode: 'numeric',
  format: formatCpf,
  parse: text => extractDigits(text).slice(0, 11),
});

export const CnpjInput = createMaskedInput({
  placeholder: '00.000.000/0000-00',
  inputMode: 'text',
  format: formatCnpj,
  parse: text =>
    text
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .slice(0, 14),
});

export const PhoneInput = createMaskedInput({
  placeholder: '(00) 00000-0000',
  inputMode: 'tel',
  format: formatPhone,
  parse: text => extractPhoneDigits(text).slice(0, 11),
});

export const PostalCodeInput = createMaskedInput({
  placeholder: '00000-000',
  inputMode: 'numeric',
  format: formatPostalCode,
  parse: text => extractDigits(text).slice(0, 8),
});

export const MoneyInput = createMaskedInput({
  placeholder: 'R$ 0,00',
  inputMode: 'numeric',
  format: formatMoney,
  parse: parseMoney,
});
