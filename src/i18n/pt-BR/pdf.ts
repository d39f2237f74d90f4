export const pdf = {
  share: 'Compartilhar ou salvar',
  shareFailed: 'Não deu para compartilhar. Tente de novo.',
  downloadFailed: 'Não deu para baixar o PDF',
  downloadFailedMessage: 'Confira sua conexão e tente de novo.',
  offline: 'Conecte-se para baixar o PDF',
  unreadable: 'Não deu para abrir o PDF aqui',
  unreadableMessage: 'Baixe de novo ou abra o arquivo em outro aplicativo.',
};
