import type { ApiError } from '../../services/api/api-error';

/** By error code. A code without an entry reads as `unexpected_error`. */
export const errors = {
  account_locked: 'Muitas tentativas. Aguarde alguns minutos.',
  conflict: 'Isto mudou enquanto você editava. Confira e tente de novo.',
  declaration_type_unavailable: 'Esta declaração saiu da lista. Escolha outra.',
  dependent_not_found: 'Este dependente não está mais no seu cadastro.',
  image_too_large: 'A foto é grande demais. Escolha outra.',
  invalid_access_code: 'Código incorreto ou vencido. Confira ou peça outro.',
  invalid_credentials: 'CPF ou senha incorretos',
  invalid_image: 'Não conseguimos ler esta foto. Escolha outra.',
  invalid_refresh_token: 'Sua sessão terminou. Entre de novo.',
  link_expired: 'Este link venceu. Tente de novo.',
  network_error: 'Não conseguimos falar com o sindicato. Confira sua internet.',
  not_found: 'Isto não está mais disponível',
  payload_too_large: 'O envio é grande demais.',
  rate_limited: 'Muitos pedidos seguidos. Tente mais tarde.',
  service_unavailable:
    'O sistema do sindicato está fora do ar. Tente daqui a pouco.',
  timeout: 'A conexão está lenta. Tente de novo.',
  too_many_open_declarations:
    'Você já tem 10 pedidos em andamento. Aguarde a resposta de algum.',
  unauthenticated: 'Sua sessão terminou. Entre de novo.',
  unexpected_error: 'Algo deu errado. Tente de novo em instantes.',
  validation_failed: 'Confira os dados e tente de novo.',
} satisfies Partial<Record<ApiError['code'], string>>;
