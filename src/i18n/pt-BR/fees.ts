export const fees = {
  title: 'Mensalidades',
  upToDate: 'Tudo em dia · nada a pagar',
  outstanding_one: 'Em aberto · {{count}} mensalidade',
  outstanding_other: 'Em aberto · {{count}} mensalidades',
  overdueCount_one: '{{count}} vencida',
  overdueCount_other: '{{count}} vencidas',
  unpaidInOtherYears_one: 'Há {{count}} mensalidade em aberto em outro ano.',
  unpaidInOtherYears_other:
    'Há {{count}} mensalidades em aberto em outros anos.',
  yearTitle: 'Mensalidades de {{year}}',
  payrollShare: 'A empresa repassa {{amount}} pelo desconto em folha.',
  payrollOnly: 'Desconto em folha',
  payrollOnlyNote: 'Você não precisa pagar boleto.',
  passedOn: 'Repassada em {{date}}',
  emptyTitle: 'Nenhuma mensalidade encontrada',
  emptyMessage: 'Quando o sindicato emitir a primeira, ela aparece aqui.',
  states: {
    open: { label: 'Em aberto', note: 'Vence em {{date}}' },
    overdue: { label: 'Vencida', note: 'Venceu em {{date}}' },
    paid: { label: 'Paga', note: 'Paga em {{date}}' },
    cancelled: { label: 'Cancelada', note: 'Nada a pagar' },
    payroll: { label: 'Em folha', note: 'Aguarda o repasse' },
  },
};

export const slip = {
  title: 'Boleto',
  feeTitle: 'Mensalidade',
  feeOf: 'Mensalidade de {{month}}',
  overdueDays_one: 'Vencida há {{count}} dia',
  overdueDays_other: 'Vencida há {{count}} dias',
  offline: 'Esta é a cópia salva. Se você já pagou, não pague de novo.',
  dueDate: 'Vencimento',
  slipDueDate: 'Vencimento do boleto',
  paidAt: 'Paga em',
  beneficiary: 'Beneficiário',
  bank: 'Banco',
  employer: 'Empresa',
  digitalLine: 'Linha digitável',
  copyLine: 'Copiar linha digitável',
  lineCopied: 'Linha digitável copiada',
  copyPix: 'Copiar Pix',
  pixCopied: 'Código Pix copiado',
  downloadPdf: 'Baixar PDF',
  payOnce: 'Pague uma vez só',
  confirmationTime_one: 'O pagamento aparece aqui em até {{count}} dia útil.',
  confirmationTime_other:
    'O pagamento aparece aqui em até {{count}} dias úteis.',
  payroll: 'Descontada na sua folha de pagamento',
  passedOn: 'A empresa já repassou este valor ao sindicato.',
  notPassedOn:
    'A empresa ainda não repassou este valor. Você não precisa pagar boleto.',
  request: 'Pedir novo boleto',
  states: {
    preparing: {
      title: 'Boleto em preparo',
      message: 'O banco está registrando seu boleto. Avisamos quando sair.',
    },
    unavailable: {
      title: 'Sem boleto válido',
      message: 'Não pague um boleto antigo desta mensalidade. Peça um novo.',
    },
    payment_in_review: {
      title: 'Pagamento em conferência',
      message:
        'Recebemos um pagamento e estamos conferindo. Não pague de novo.',
    },
  },
};

export const slipCheck = {
  title: 'Este boleto é nosso?',
  invitation: 'Confira antes de pagar e evite golpes',
  introduction:
    'Recebeu um boleto em nome do sindicato por mensagem, e-mail ou correio? Cole os números dele aqui antes de pagar.',
  hint: 'São os números que ficam acima do código de barras.',
  wrongLength: 'A linha digitável tem 47 ou 48 dígitos.',
  offline: 'Conecte-se para conferir um boleto.',
  paste: 'Colar e conferir',
  submit: 'Conferir boleto',
  openFee: 'Ver mensalidade',
  verdicts: {
    payable: {
      title: 'Este boleto é nosso',
      message: 'É o boleto da sua mensalidade de {{month}}. Pode pagar.',
    },
    paid: {
      title: 'É nosso, mas já está pago',
      message: 'A mensalidade de {{month}} está paga. Não pague de novo.',
    },
    inactive: {
      title: 'É nosso, mas não vale agora',
      message: 'Não pague este boleto. Veja a mensalidade de {{month}}.',
    },
    not_issued: {
      title: 'Não pague este boleto',
      message:
        'O sindicato não emitiu este boleto para você. Pode ser golpe: avise a gente.',
    },
    invalid: {
      title: 'Os números não conferem',
      message: 'Veja se falta ou se trocou algum número e tente de novo.',
    },
  },
};

export const statement = {
  title: 'Extrato',
  balance: 'Saldo · tudo em dia',
  debt: 'Saldo · em aberto',
  rowBalance: 'Saldo {{amount}}',
  emptyTitle: 'Nenhum lançamento ainda',
  emptyMessage: 'Suas mensalidades e pagamentos aparecem aqui, em ordem.',
  kinds: {
    charge: 'Mensalidade',
    payment: 'Pagamento',
    interest: 'Acréscimo',
    discount: 'Desconto',
    cancellation: 'Cancelamento',
    waiver: 'Isenção',
    payment_reversal: 'Estorno de pagamento',
    adjustment_reversal: 'Estorno de ajuste',
    reopening: 'Reabertura',
  },
};
