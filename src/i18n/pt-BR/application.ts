export const application = {
  title: 'Associe-se',
  menuSubtitle: 'Peça sua filiação pelo celular',
  invitation: 'Ainda não é sócio?',
  offline: 'Pode ir preenchendo. Conecte-se para enviar.',
  steps: {
    identity: {
      title: 'Vamos começar por você',
      message: 'Leva uns 3 minutos. Preencha como está no seu documento.',
    },
    contact: {
      title: 'Como falamos com você?',
      message: 'Use um telefone e um e-mail que sejam só seus.',
    },
    address: {
      title: 'Onde você mora?',
      message: 'O endereço fica no seu cadastro de sócio.',
    },
    work: {
      title: 'Onde você trabalha?',
      message: 'A empresa e o cargo aparecem na carteirinha.',
    },
    agreement: {
      title: 'Confira e aceite',
      message: 'Se algo estiver errado, volte e corrija.',
    },
  },
  emailHint: 'A resposta e o código de acesso chegam por aqui.',
  employer: 'Empresa',
  jobTitle: 'Cargo',
  admissionDate: 'Data de admissão',
  admissionHint: 'Está no holerite ou na carteira de trabalho.',
  agreement: 'Termo de filiação',
  accept: 'Li e aceito o termo de filiação',
  acceptRequired: 'Aceite o termo para enviar o pedido',
  submit: 'Enviar pedido',
  receivedTitle: 'Pedido recebido, situação Pendente',
  receivedMessage: 'O sindicato vai analisar e responder em {{email}}.',
  nextSteps:
    'Com a aprovação, chega um código para você criar sua senha e abrir a carteirinha. Confira também a caixa de spam.',
  done: 'Concluir',
  alreadyMemberMessage:
    'Se ainda não tem senha, toque em Entrar e depois em Primeiro acesso.',
};
