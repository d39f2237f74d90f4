/** By the codes in a response's `fieldErrors`. A code without an entry reads as `invalid`. */
export const fieldErrors = {
  admission_before_birth: 'A admissão deve ser depois do nascimento',
  below_working_age: 'É preciso ter pelo menos 14 anos',
  current_password_incorrect: 'Senha incorreta',
  date_in_future: 'A data não pode estar no futuro',
  dependent_cpf_required: 'O CPF é obrigatório a partir dos 12 anos',
  dependent_repeated:
    'Você já tem um dependente com este nome e esta data de nascimento',
  family_cpf_repeated: 'Este CPF já é seu ou de outro dependente',
  invalid: 'Confira este campo',
  invalid_cpf: 'CPF inválido',
  invalid_email: 'E-mail inválido',
  invalid_name: 'Digite o nome completo',
  invalid_phone: 'Informe o telefone com DDD',
  invalid_postal_code: 'O CEP tem 8 dígitos',
  invalid_state: 'Escolha o estado',
  missing: 'Preencha este campo',
  password_length: 'Use de 8 a 128 caracteres',
  password_required: 'Digite sua senha para trocar o e-mail',
  string_too_long: 'Texto longo demais',
  string_too_short: 'Texto curto demais',
};
