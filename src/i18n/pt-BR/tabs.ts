export const tabs = {
  Home: 'Início',
  News: 'Notícias',
  Benefits: 'Benefícios',
  Services: 'Serviços',
  More: 'Mais',
};
