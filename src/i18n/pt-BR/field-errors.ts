/** By the codes in a response's `fieldErrors`. A code without an entry reads as `invalid`. */
export const fieldErrors = {
  date_in_future: 'A data não pode estar no futuro',
  invalid: 'Confira este campo',
  invalid_cpf: 'CPF inválido',
  invalid_email: 'E-mail inválido',
  invalid_phone: 'Informe o telefone com DDD',
  invalid_postal_code: 'O CEP tem 8 dígitos',
  missing: 'Preencha este campo',
  password_length: 'Use de 8 a 128 caracteres',
  string_too_long: 'Texto longo demais',
  string_too_short: 'Texto curto demais',
};
