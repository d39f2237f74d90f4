export const states = {
  offline: 'Sem conexão',
  showingSavedCopy: 'Você está vendo o que ficou salvo no celular.',
  notSavedTitle: 'Precisa de internet',
  notSavedMessage:
    'Isto ainda não está salvo no seu celular. Carregamos assim que a conexão voltar.',
  loadFailed: 'Não deu para carregar',
  refreshFailed: 'Não deu para atualizar. Esta é a última cópia salva.',
  linkFailed: 'Nenhum aplicativo do celular abre este link',
  recoveryTitle: 'Esta tela não abriu',
  recoveryMessage: 'O erro foi nosso. Seus dados continuam guardados.',
  recoveryAction: 'Voltar ao início',
};
