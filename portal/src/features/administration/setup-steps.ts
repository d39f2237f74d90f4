import { api, unwrapData } from '../../api/client';
import { dataProvider } from '../../api/data-provider';

export interface SetupStep {
  title: string;
  description: string;
  path: string;
  checkCompletion: () => Promise<boolean>;
}

async function hasRecords(
  resource: string,
  minimumCount = 1,
): Promise<boolean> {
  const { total = 0 } = await dataProvider.getList(resource, {
    pagination: { page: 1, perPage: 1 },
  });
  return total >= minimumCount;
}

async function hasUnionIdentity(): Promise<boolean> {
  const { cnpj, address } = await unwrapData(api.GET('/staff/union'));
  return Boolean(cnpj && address?.city);
}

async function hasStandardFee(): Promise<boolean> {
  const settings = await unwrapData(api.GET('/staff/treasury/settings'));
  return settings.standardFeeAmount !== null;
}

/** What every union sets up, in order. Optional departments, such as the clinic, are omitted. */
export const SETUP_STEPS: SetupStep[] = [
  {
    title: 'Preencha os dados do sindicato',
    description: 'Nome, CNPJ, endereço e fuso horário.',
    path: '/union',
    checkCompletion: hasUnionIdentity,
  },
  {
    title: 'Crie as contas da equipe',
    description: 'Uma para cada pessoa que usa o painel.',
    path: '/accounts',
    checkCompletion: () => hasRecords('accounts', 2),
  },
  {
    title: 'Importe os sócios',
    description: 'Use a planilha que o sindicato já tem.',
    path: '/imports',
    checkCompletion: () => hasRecords('members'),
  },
  {
    title: 'Defina a mensalidade',
    description: 'O valor, o vencimento e o banco.',
    path: '/treasury-settings',
    checkCompletion: hasStandardFee,
  },
  {
    title: 'Ponha a sede no mapa',
    description: 'Com endereço, horário e telefone.',
    path: '/locations',
    checkCompletion: () => hasRecords('locations'),
  },
  {
    title: 'Escreva a primeira notícia',
    description: 'Ela aparece na tela inicial do aplicativo.',
    path: '/news',
    checkCompletion: () => hasRecords('news'),
  },
];
