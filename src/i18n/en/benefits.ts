import type { benefits as portugueseBenefits } from '../pt-BR/benefits';

export const benefits: typeof portugueseBenefits = {
  title: 'Benefit',
  allCategories: 'All',
  search: 'Search partners',
  memberDiscount: 'For members',
  conditions: 'Conditions',
  contact: 'Where to find it',
  showCard: 'Show my card',
  emptyTitle: 'No partners yet',
  emptyMessage: "Our partners' discounts will appear here.",
};
