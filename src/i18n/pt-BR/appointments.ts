export const appointments = {
  title: 'Consultas',
  detailTitle: 'Consulta',
  book: 'Marcar consulta',
  offline: 'Conecte-se para marcar ou cancelar.',
  next: 'Próxima em {{time}}',
  forDependent: '{{professionalName}} · para {{firstName}}',
  details: 'Detalhes',
  day: 'Dia',
  time: 'Horário',
  patient: 'Paciente',
  dayPattern: 'dddd, D [de] MMMM',
  dayPatternWithYear: 'dddd, D [de] MMMM [de] YYYY',
  arrival: 'Chegue um pouco antes e leve a carteirinha.',
  cancelledByClinic: 'Cancelada pela clínica',
  periods: {
    upcoming: {
      label: 'Próximas',
      emptyTitle: 'Nenhuma consulta ainda',
      emptyMessage:
        'Marque médico ou dentista para você ou para seus dependentes.',
    },
    past: {
      label: 'Anteriores',
      emptyTitle: 'Nenhuma consulta anterior',
      emptyMessage: 'As consultas realizadas e canceladas ficam aqui.',
    },
  },
  states: {
    scheduled: 'Marcada',
    attended: 'Realizada',
    missed: 'Faltou',
    cancelled: 'Cancelada',
    past: 'Já passou',
  },
  cancellation: {
    open: 'Cancelar consulta',
    title: 'Cancelar a consulta?',
    message: 'O horário de {{date}} às {{time}} fica livre para outra pessoa.',
    confirm: 'Sim, cancelar',
    keep: 'Manter consulta',
    done: 'Consulta cancelada',
    deadline: 'Você pode cancelar por aqui até {{date}} às {{time}}.',
    tooLate:
      'Faltam menos de 24 horas, então só o sindicato pode cancelar esta consulta.',
  },
};

export const booking = {
  title: 'Nova consulta',
  steps: {
    specialty: 'Do que você precisa?',
    professional: 'Escolha o profissional',
    procedure: 'Escolha o atendimento',
    schedule: 'Escolha o horário',
    patient: 'Para quem é a consulta?',
    review: 'Confira e confirme',
  },
  specialties: {
    medical: { title: 'Médico', subtitle: 'Consultas e retornos' },
    dental: { title: 'Dentista', subtitle: 'Avaliação e tratamento' },
  },
  inactiveTitle: 'Não é possível marcar agora',
  nextFree: 'Próximo horário: {{time}}',
  noSlots: 'Sem horários livres',
  noSlotsMessage:
    'Novos horários abrem com frequência. Se for urgente, fale com a gente.',
  duration: '{{minutes}} min',
  change: 'Trocar',
  weekdayInitials: 'DSTQQSS',
  previousMonth: 'Mês anterior',
  nextMonth: 'Próximo mês',
  self: 'Para mim',
  cancellationRule: 'Dá para cancelar por aqui até 24 horas antes.',
  confirm: 'Confirmar consulta',
  unconfirmedTitle: 'Não sabemos se a consulta foi marcada',
  unconfirmedMessage:
    'A resposta não chegou. Confirme de novo: ela não será marcada duas vezes.',
  successTitle: 'Consulta marcada!',
  viewAppointments: 'Ver minhas consultas',
};
