import type { ErrorTexts } from '../../api/error-texts';

export const errorTexts: ErrorTexts = {
  deletion_request_closed:
    'Este pedido já foi concluído, arquivado ou retirado pelo sócio. Atualize a página.',
};
