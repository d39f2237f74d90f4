export const profile = {
  title: 'Meus dados',
  offline: 'Conecte-se para alterar seus dados.',
  nameHint: 'Para corrigir o nome ou trocar a foto, fale com o sindicato.',
  contact: 'Contato',
  emailHint: 'É para onde vai o código se você esquecer a senha.',
  emailChangeHint: 'Para trocar o e-mail, confirme sua senha.',
  saved: 'Dados salvos',
  security: 'Segurança',
  currentPassword: 'Senha atual',
  changePassword: 'Trocar senha',
  changePasswordMessage:
    'Você continua conectado neste celular e sai dos outros.',
  savePassword: 'Salvar nova senha',
  passwordChanged: 'Senha alterada',
  addPhoto: 'Adicionar foto da carteirinha',
  photoTitle: 'Foto da carteirinha',
  photoGuidance:
    'De frente, em lugar claro, sem boné nem óculos escuros. É por ela que os convênios reconhecem você.',
  photoIsFinal: 'Depois de enviada, só o sindicato pode trocar a foto.',
  usePhoto: 'Usar esta foto',
  photoSaved: 'Sua foto já está na carteirinha',
  photoFailed: 'A foto não foi enviada. Confira sua internet e tente de novo.',
};
