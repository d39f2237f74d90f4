import type { ErrorTexts } from '../../api/error-texts';

export const errorTexts: ErrorTexts = {
  staff_email_taken: 'Já existe uma conta com este e-mail.',
  last_administrator:
    'O painel precisa de pelo menos uma conta ativa com o perfil Administração.',
  wrong_staff_password: 'A senha atual não confere.',
};
