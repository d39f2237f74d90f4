export const tour = {
  title: 'Tour virtual',
  menuSubtitle: 'Conheça nossos espaços em 360°',
  introduction: 'Escolha um espaço e arraste para explorar.',
  viewerLabel: '{{name}} em 360°',
  offline: 'Conecte-se para ver o tour',
  offlineMessage: 'Ele abre assim que a internet voltar.',
  loadFailed: 'O tour não abriu',
  loadFailedMessage: 'Confira a internet e tente de novo.',
  emptyTitle: 'Nenhum espaço ainda',
  emptyMessage: 'A sede e as áreas de lazer aparecem aqui.',
};
