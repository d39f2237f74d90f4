export const privacy = {
  export: {
    title: 'Baixar meus dados',
    heading: 'Seus dados são seus',
    message:
      'Um arquivo com seu cadastro, dependentes, consultas, declarações, mensalidades e notificações.',
    caution: 'O arquivo tem dados pessoais e de saúde. Guarde em lugar seguro.',
    action: 'Baixar arquivo',
    offline: 'Conecte-se para baixar seus dados.',
    fileName: 'meus-dados-{{today}}.json',
  },
  deletion: {
    title: 'Excluir minha conta',
    heading: 'O que acontece',
    offline: 'Conecte-se para fazer ou retirar o pedido.',
    effects: {
      membership: {
        title: 'Sua filiação termina',
        text: 'A carteirinha deixa de valer, e as consultas marcadas são canceladas.',
      },
      erased: {
        title: 'O que é apagado',
        text: 'Senha, aparelhos, fotos, telefone, e-mail, endereço, dependentes, consultas e declarações.',
      },
      kept: {
        title: 'O que fica guardado',
        text: 'Nome, CPF, matrícula, empresa e os registros de mensalidades, que fazem parte da contabilidade do sindicato.',
      },
      deadline: {
        title: 'Leva até 15 dias',
        text: 'Até o sindicato concluir, você usa o aplicativo normalmente e pode desistir.',
      },
    },
    exportFirst: 'Guarde uma cópia antes',
    request: 'Pedir exclusão da conta',
    confirmTitle: 'Pedir a exclusão da conta?',
    confirmMessage: 'Depois que o sindicato concluir, não dá para desfazer.',
    confirm: 'Sim, pedir exclusão',
    keep: 'Manter minha conta',
    sent: 'Pedido enviado',
    pendingBadge: 'Pendente',
    pendingTitle: 'Exclusão pedida em {{date}}',
    pendingMessage: 'O pedido está com o sindicato. Você ainda pode desistir.',
    withdraw: 'Desistir do pedido',
    withdrawn: 'Pedido retirado. Sua conta continua.',
  },
};
