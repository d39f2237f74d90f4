export const benefits = {
  title: 'Benefício',
  allCategories: 'Todos',
  search: 'Buscar convênios',
  memberDiscount: 'Vantagem de sócio',
  conditions: 'Condições',
  contact: 'Onde encontrar',
  showCard: 'Mostrar minha carteirinha',
  emptyTitle: 'Nenhum convênio ainda',
  emptyMessage: 'Os descontos dos parceiros aparecem aqui.',
};
