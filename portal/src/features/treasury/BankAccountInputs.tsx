import type { ReactElement } from 'react';
import {
  maxValue,
  minValue,
  NumberInput,
  regex,
  required,
  SelectInput,
  TextInput,
} from 'react-admin';
import { useWatch } from 'react-hook-form';
import { createChoices } from '../../components/inputs/choices';
import { FieldRow } from '../../components/inputs/FieldRow';
import { BANCO_DO_BRASIL } from './treasury-settings';

const CHECK_DIGIT_FORMAT = regex(/^[\dX]$/i, 'Digite um número ou X.');

const FORMAT_VALIDATORS = {
  agency: regex(/^\d{4}$/, 'Digite os 4 números, sem o dígito.'),
  agencyDigit: CHECK_DIGIT_FORMAT,
  beneficiaryCode: regex(
    /^\d{6,7}$/,
    'Digite os 6 ou 7 números, sem o dígito.',
  ),
  accountNumber: regex(/^\d{1,12}$/, 'Digite só os números, sem o dígito.'),
  accountDigit: CHECK_DIGIT_FORMAT,
  wallet: regex(/^17$/, 'Só a carteira 17 é aceita.'),
  walletVariation: regex(/^\d{3}$/, 'Digite os 3 números, como 019.'),
};

function renderDigitsInput(
  name: keyof typeof FORMAT_VALIDATORS,
  label: string,
): ReactElement {
  return (
    <TextInput
      source={`bankAccount.${name}`}
      label={label}
      validate={[required(), FORMAT_VALIDATORS[name]]}
    />
  );
}

export function BankAccountInputs(): ReactElement {
  const bankCode = useWatch({ name: 'bankAccount.bankCode' });
  const isBancoDoBrasil = bankCode === BANCO_DO_BRASIL;

  return (
    <>
      <SelectInput
        source="bankAccount.bankCode"
        label="Banco"
        choices={createChoices({
          '104': '104 · Caixa',
          [BANCO_DO_BRASIL]: '001 · Banco do Brasil',
        })}
        emptyText="Outro banco"
        helperText="Com outro banco, importe as linhas digitáveis que ele emitir."
      />
      {bankCode && (
        <>
          <FieldRow>
            {renderDigitsInput('agency', 'Agência')}
            {renderDigitsInput('agencyDigit', 'Dígito da agência')}
            {renderDigitsInput(
              'beneficiaryCode',
              isBancoDoBrasil ? 'Convênio' : 'Código do beneficiário',
            )}
          </FieldRow>
          {isBancoDoBrasil && (
            <FieldRow>
              {renderDigitsInput('accountNumber', 'Conta')}
              {renderDigitsInput('accountDigit', 'Dígito da conta')}
              {renderDigitsInput('wallet', 'Carteira')}
              {renderDigitsInput('walletVariation', 'Variação')}
            </FieldRow>
          )}
          <FieldRow>
            <NumberInput
              source="nextSlipNumber"
              label="Próximo nosso número"
              helperText="Maior que o último usado pelo sistema anterior."
              validate={[required(), minValue(1), maxValue(2_000_000_000)]}
            />
            <NumberInput
              source="nextRemittanceNumber"
              label="Número da próxima remessa"
              validate={[required(), minValue(1), maxValue(900_000)]}
            />
          </FieldRow>
        </>
      )}
    </>
  );
}
