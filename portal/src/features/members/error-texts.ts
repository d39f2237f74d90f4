import type { ErrorTexts } from '../../api/error-texts';

export const errorTexts: ErrorTexts = {
  cpf_taken: 'Já existe um sócio com este CPF.',
  registration_number_taken: 'Já existe um sócio com esta matrícula.',
  employer_not_found: 'Esta empresa não existe mais. Escolha outra.',
  member_erased: 'Os dados deste sócio foram apagados a pedido dele.',
  status_unchanged: 'O sócio já está nesta situação. Atualize a página.',
  expiry_out_of_range: 'Escolha uma data entre hoje e daqui a dez anos.',
  invalid_registration_number: 'Use até 20 números ou letras, sem espaços.',
};
