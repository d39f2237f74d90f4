import type { ErrorTexts } from '../../api/error-texts';

export const errorTexts: ErrorTexts = {
  cnpj_taken: 'Já existe uma empresa com este CNPJ.',
  employer_in_use:
    'Esta empresa tem sócios ou mensalidades em aberto e não pode ser excluída.',
};
