import type { person as portuguesePerson } from '../pt-BR/person';

export const person: typeof portuguesePerson = {
  name: 'Full name',
  birthDate: 'Birth date',
  phone: 'Phone',
  email: 'E-mail',
};
