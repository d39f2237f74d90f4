import { api, unwrapData, type Schemas } from '../../api/client';

export const BANCO_DO_BRASIL = '001';

type BankAccount = Schemas['BankAccountFields'];
type CounterName = 'nextSlipNumber' | 'nextRemittanceNumber';

/** Each remittance advances the counters. Outside `bankAccount`, that is no edit conflict. */
type SettingsValues = Omit<
  Schemas['TreasurySettingsFields-Output'],
  'bankAccount'
> &
  Pick<BankAccount, CounterName> & {
    bankAccount: Omit<BankAccount, CounterName> | null;
  };

/** The inputs that only Banco do Brasil shows. */
const BLANK_WALLET_FIELDS = {
  accountNumber: '',
  accountDigit: '',
  wallet: '',
  walletVariation: '',
};

export async function loadSettings(): Promise<SettingsValues> {
  const { bankAccount, ...settings } = await unwrapData(
    api.GET('/staff/treasury/settings'),
  );
  if (!bankAccount) {
    return {
      ...settings,
      bankAccount: null,
      nextSlipNumber: 1,
      nextRemittanceNumber: 1,
    };
  }
  const { nextSlipNumber, nextRemittanceNumber, ...account } = bankAccount;
  return {
    ...settings,
    bankAccount: account,
    nextSlipNumber,
    nextRemittanceNumber,
  };
}

export function saveSettings({
  bankAccount: account,
  nextSlipNumber,
  nextRemittanceNumber,
  ...settings
}: SettingsValues): Promise<unknown> {
  const bankAccount = account?.bankCode
    ? {
        ...account,
        ...(account.bankCode !== BANCO_DO_BRASIL && BLANK_WALLET_FIELDS),
        nextSlipNumber,
        nextRemittanceNumber,
      }
    : null;
  return api.PUT('/staff/treasury/settings', {
    body: { ...settings, bankAccount },
  });
}
