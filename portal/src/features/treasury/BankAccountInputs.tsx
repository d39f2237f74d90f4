import type { ReactElement } from 'react';
import { NumberInput, required, SelectInput, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { createChoices } from '../../components/inputs/choices';
import { FieldRow } from '../../components/inputs/FieldRow';

const BANCO_DO_BRASIL = '001';

function renderDigitsInput(name: string, label: string): ReactElement {
  return (
    <TextInput
      source={`bankAccount.${name}`}
      label={label}
      validate={required()}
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
              source="bankAccount.nextSlipNumber"
              label="Próximo nosso número"
              helperText="Maior que o último usado pelo sistema anterior."
              defaultValue={1}
              validate={required()}
            />
            <NumberInput
              source="bankAccount.nextRemittanceNumber"
              label="Número da próxima remessa"
              defaultValue={1}
              validate={required()}
            />
          </FieldRow>
        </>
      )}
    </>
  );
}
