export const person = {
  name: 'Nome completo',
  birthDate: 'Data de nascimento',
  phone: 'Telefone',
  email: 'E-mail',
};
