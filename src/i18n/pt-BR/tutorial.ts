export const tutorial = {
  skip: 'Pular',
  next: 'Próximo',
  done: 'Começar',
  cards: {
    card: {
      title: 'Sua carteirinha sempre à mão',
      message:
        'Mostre o QR Code nos convênios e garanta o desconto. Funciona até sem internet.',
    },
    restrictedArea: {
      title: 'Resolva tudo sem pegar fila',
      message:
        'Entre com o CPF para pagar mensalidades, pedir declarações e cuidar dos seus dependentes.',
    },
    appointments: {
      title: 'Médico e dentista em poucos toques',
      message:
        'Escolha o profissional, o dia e o horário, para você ou para a sua família.',
    },
    news: {
      title: 'Fique por dentro dos seus direitos',
      message:
        'Reajustes, comunicados, clube e colônia de férias: as novidades chegam primeiro aqui.',
    },
  },
};
