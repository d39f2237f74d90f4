import type { ErrorTexts } from '../../api/error-texts';

export const errorTexts: ErrorTexts = {
  appointment_closed: 'Esta consulta já foi encerrada ou cancelada.',
  appointment_limit_reached:
    'Este paciente já tem duas consultas futuras nesta especialidade.',
  appointment_overlap: 'Este paciente já tem outra consulta neste horário.',
  attendance_too_early: 'A presença só pode ser marcada no dia da consulta.',
  date_out_of_range: 'Confira o ano da data.',
  end_before_start: 'O fim precisa ser depois do início.',
  invalid_weekday: 'Escolha os dias da semana.',
  member_not_active: 'Só sócios ativos podem marcar consulta.',
  procedure_mismatch:
    'Um dos procedimentos não cabe na duração do horário ou é de outra especialidade.',
  procedure_not_offered: 'Este horário não oferece este procedimento.',
  range_too_long: 'Escolha um período de até um ano.',
  slot_in_use:
    'Este horário já teve consulta. Para fechá-lo, bloqueie a agenda.',
  slot_taken: 'Este horário não está mais disponível.',
  slot_too_short: 'Este horário é curto demais para o procedimento.',
  slot_too_soon: 'Este horário passou há mais de um dia.',
  slot_unavailable: 'Este horário está bloqueado ou foi removido.',
  specialty_locked:
    'A especialidade não pode mudar depois que há horários na agenda.',
};
