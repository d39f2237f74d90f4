export const about = {
  title: 'O sindicato',
  menuSubtitle: 'Diretoria, história, sede e estatuto',
  pages: {
    leadership: 'Diretoria',
    history: 'Nossa história',
    headquarters: 'Nossa sede',
    bylaws: 'Estatuto',
    privacy: 'Política de privacidade',
  },
  summaries: {
    leadership: 'Quem representa você',
    history: 'Como chegamos até aqui',
    headquarters: 'Endereço, horário e atendimento',
    bylaws: 'Seus direitos e deveres de sócio',
  },
  openPdf: 'Ler o documento (PDF)',
  emptyTitle: 'Nada publicado ainda',
  emptyMessage: 'A diretoria, a história e o estatuto aparecem aqui.',
};
