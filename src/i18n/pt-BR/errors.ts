import type { ApiError } from '../../services/api/api-error';

/** By error code. A code without an entry reads as `unexpected_error`. */
export const errors = {
  account_locked: 'Muitas tentativas. Aguarde alguns minutos.',
  agreement_outdated:
    'O termo de filiação mudou. Leia a nova versão e aceite de novo.',
  already_member: 'Você já é sócio, entre na sua conta',
  application_pending:
    'Já recebemos um pedido com este CPF. Aguarde a resposta por e-mail.',
  appointment_closed: 'Esta consulta já foi encerrada.',
  appointment_limit_reached:
    'Este paciente já tem duas consultas marcadas nesta especialidade.',
  appointment_overlap: 'Este paciente já tem outra consulta neste horário.',
  cancellation_too_late: 'Fale com o sindicato para cancelar',
  conflict: 'Isto mudou enquanto você editava. Confira e tente de novo.',
  declaration_type_unavailable: 'Esta declaração saiu da lista. Escolha outra.',
  dependent_limit_reached: 'Você já tem 20 dependentes, que é o limite.',
  dependent_not_found: 'Este dependente não está mais no seu cadastro.',
  image_too_large: 'A foto é grande demais. Escolha outra.',
  invalid_access_code: 'Código incorreto ou vencido. Confira ou peça outro.',
  invalid_credentials: 'CPF ou senha incorretos',
  invalid_image: 'Não conseguimos ler esta foto. Escolha outra.',
  invalid_refresh_token: 'Sua sessão terminou. Entre de novo.',
  link_expired: 'Este link venceu. Tente de novo.',
  member_not_active:
    'Seu cadastro não está ativo. Fale com o sindicato para regularizar.',
  network_error: 'Não conseguimos falar com o sindicato. Confira sua internet.',
  not_found: 'Isto não está mais disponível',
  payload_too_large: 'O arquivo é grande demais.',
  photo_already_set:
    'Sua carteirinha já tem foto. Para trocar, fale com o sindicato.',
  procedure_not_offered: 'Este atendimento não é feito neste horário.',
  rate_limited: 'Muitos pedidos seguidos. Tente mais tarde.',
  service_unavailable:
    'O sistema do sindicato está fora do ar. Tente daqui a pouco.',
  slip_not_applicable: 'Esta mensalidade não precisa mais de boleto.',
  slot_taken: 'Este horário não está mais disponível',
  slot_too_short: 'Este horário é curto para este atendimento. Escolha outro.',
  slot_too_soon: 'Marque com mais de 2 horas de antecedência.',
  slot_unavailable: 'A clínica fechou este horário. Escolha outro.',
  timeout: 'A conexão está lenta. Tente de novo.',
  too_many_open_declarations:
    'Você já tem 10 pedidos em andamento. Aguarde a resposta de algum.',
  treasury_busy:
    'A tesouraria está atualizando as mensalidades. Tente em um minuto.',
  unauthenticated: 'Sua sessão terminou. Entre de novo.',
  unexpected_error: 'Algo deu errado. Tente de novo em instantes.',
  validation_failed: 'Confira os dados e tente de novo.',
} satisfies Partial<Record<ApiError['code'], string>>;
