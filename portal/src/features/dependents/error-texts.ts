import type { ErrorTexts } from '../../api/error-texts';

export const errorTexts: ErrorTexts = {
  dependent_cpf_required: 'O CPF é obrigatório a partir dos 12 anos.',
  dependent_limit_reached: 'O sócio já tem 20 dependentes, que é o limite.',
  dependent_not_found: 'Este dependente foi excluído. Atualize a página.',
  dependent_repeated:
    'O sócio já tem um dependente com este nome e esta data de nascimento.',
  family_cpf_repeated: 'Este CPF já é do sócio ou de outro dependente dele.',
  invalid_name: 'Digite o nome completo.',
};
