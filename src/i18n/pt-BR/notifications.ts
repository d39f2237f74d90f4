export const notifications = {
  title: 'Notificações',
  bellUnread_one: 'Notificações, {{count}} nova',
  bellUnread_other: 'Notificações, {{count}} novas',
  new: 'Nova',
  today: 'Hoje, {{time}}',
  yesterday: 'Ontem, {{time}}',
  emptyTitle: 'Nada de novo por aqui',
  emptyMessage: 'Os avisos do sindicato aparecem aqui.',
  settingHint: 'Avisos, lembretes e pedidos prontos',
  kinds: {
    appointment_cancelled: {
      title: 'A clínica cancelou uma consulta',
      body: 'Veja o motivo e marque outro horário.',
    },
    declaration_ready: {
      title: 'Sua declaração está pronta',
      body: 'Já dá para baixar o PDF.',
    },
    declaration_rejected: {
      title: 'Pedido de declaração recusado',
      body: 'Veja o motivo e peça de novo.',
    },
    fee_slip_issued: {
      title: 'Novo boleto disponível',
      body: 'Toque para ver e pagar.',
    },
    fee_paid: {
      title: 'Pagamento recebido',
      body: 'Obrigado! Ele já aparece no seu extrato.',
    },
  },
  lockScreen: {
    appointment_cancelled: 'Um horário seu no sindicato foi cancelado',
    declaration_ready: 'Sua declaração está pronta',
    declaration_rejected: 'Seu pedido de declaração tem uma resposta',
    fee_slip_issued: 'Há um novo documento na Área do sócio',
    fee_paid: 'Há uma novidade na Área do sócio',
    notice: 'Aviso do sindicato',
  },
  lockScreenBody: 'Toque para ver no Balcão.',
  reminder: {
    title: 'Você tem um horário no sindicato',
    early:
      'Dia {{date}}, às {{time}}. Se não puder ir, cancele até {{deadlineDate}}, às {{deadlineTime}}.',
    final: 'É daqui a pouco, às {{time}}. Leve sua carteirinha.',
  },
  prompt: {
    title: 'Quer receber avisos?',
    message:
      'Avisamos quando sua declaração ficar pronta, lembramos das suas consultas e contamos as novidades do sindicato.',
    confirm: 'Ativar notificações',
    cancel: 'Agora não',
  },
  blocked: {
    title: 'O celular bloqueou os avisos',
    message: 'Para recebê-los, permita as notificações do Balcão nos ajustes.',
    confirm: 'Abrir ajustes',
  },
};
