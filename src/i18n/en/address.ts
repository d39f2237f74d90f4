import type { address as portugueseAddress } from '../pt-BR/address';

export const address: typeof portugueseAddress = {
  title: 'Address',
  postalCode: 'Postal code',
  postalCodeHint: 'With the postal code, we fill in the rest.',
  searching: 'Looking up the address',
  notFound: 'Address not found, fill in manually',
  street: 'Street',
  number: 'Number',
  numberPlaceholder: 'Or s/n',
  complement: 'Complement',
  optional: 'Optional',
  district: 'District',
  city: 'City',
  state: 'State',
};
