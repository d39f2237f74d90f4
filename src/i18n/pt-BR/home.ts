export const home = {
  greeting: {
    morning: 'Bom dia',
    afternoon: 'Boa tarde',
    evening: 'Boa noite',
  },
  welcome: 'Este é o Balcão',
  invitationTitle: 'Seu sindicato no bolso',
  invitationMessage: 'Carteirinha, consultas e boletos, sem fila.',
  validity: {
    valid: 'Ativa até {{date}}',
    expired: 'Venceu em {{date}}',
    suspended: 'Cadastro suspenso',
  },
  contactUs: 'Fale com a gente',
  channels: {
    website: 'Site',
    whatsapp: 'WhatsApp',
    instagram: 'Instagram',
    facebook: 'Facebook',
    email: 'E-mail',
  },
};
