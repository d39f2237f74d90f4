import type { ErrorTexts } from '../../api/error-texts';

export const errorTexts: ErrorTexts = {
  partner_key_required:
    'Para consultar pela matrícula ou pelo código de barras, informe abaixo a chave do convênio. O código QR dispensa chave.',
  invalid_partner_key:
    'Esta chave não existe ou foi revogada. Fale com o sindicato.',
};
