import type { Schemas } from '../../api/client';
import type { StatusChipProps } from '../../components/feedback/StatusChip';

export const MEMBER_CHIPS: Record<Schemas['MemberStatus'], StatusChipProps> = {
  active: { label: 'Ativo', tone: 'success' },
  suspended: { label: 'Suspenso', tone: 'warning' },
  cancelled: { label: 'Cancelado', tone: 'danger' },
};

export const PAYMENT_METHOD_LABELS: Record<Schemas['PaymentMethod'], string> = {
  slip: 'Boleto',
  payroll: 'Desconto em folha',
};

export const CARD_STATE_LABELS: Record<Schemas['CardState'], string> = {
  expired: 'Vencida',
  expiring: 'Vence em 30 dias',
};
