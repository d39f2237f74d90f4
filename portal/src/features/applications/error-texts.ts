import type { ErrorTexts } from '../../api/error-texts';

export const errorTexts: ErrorTexts = {
  already_member:
    'Este CPF já é de um sócio. Recuse o pedido e oriente a pessoa a entrar no aplicativo.',
  application_decided:
    'Outra pessoa já decidiu este pedido. Atualize a página e confira.',
  employer_ambiguous:
    'Há mais de uma empresa com o nome que a pessoa informou. Escolha a certa.',
  identity_unconfirmed:
    'Confira a identidade da pessoa antes de continuar. Se a opção não aparecer, atualize a página.',
};
