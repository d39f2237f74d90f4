import type { Schemas } from '../../api/client';
import type { StatusChipProps } from '../../components/feedback/StatusChip';

export const FEE_CHIPS: Record<Schemas['FeeStatus'], StatusChipProps> = {
  open: { label: 'Em aberto', tone: 'info' },
  overdue: { label: 'Vencida', tone: 'danger' },
  paid: { label: 'Paga', tone: 'success' },
  cancelled: { label: 'Cancelada', tone: 'neutral' },
};

export const SLIP_CHIPS: Record<Schemas['SlipStatus'], StatusChipProps> = {
  pending: { label: 'Aguarda remessa', tone: 'warning' },
  sent: { label: 'Aguarda o banco', tone: 'info' },
  registered: { label: 'Registrado', tone: 'success' },
  rejected: { label: 'Rejeitado', tone: 'danger' },
  paid: { label: 'Pago', tone: 'success' },
  write_off_pending: { label: 'Baixa aguarda remessa', tone: 'warning' },
  write_off_sent: { label: 'Baixa aguarda o banco', tone: 'info' },
  written_off: { label: 'Baixado', tone: 'neutral' },
  discarded: { label: 'Descartado', tone: 'neutral' },
};

export const PAYMENT_CHIPS: Record<Schemas['PaymentStatus'], StatusChipProps> =
  {
    in_review: { label: 'A conferir', tone: 'warning' },
    applied: { label: 'Lançado', tone: 'success' },
    refunded: { label: 'Devolvido', tone: 'neutral' },
    dismissed: { label: 'Descartado', tone: 'neutral' },
    reversed: { label: 'Estornado', tone: 'danger' },
  };

export const PAYMENT_SOURCE_LABELS: Record<Schemas['PaymentSource'], string> = {
  bank_return: 'Boleto',
  counter: 'Balcão',
  payroll: 'Folha',
  pix: 'Pix',
  history: 'Sistema anterior',
};

export const REVIEW_REASON_LABELS: Record<Schemas['ReviewReason'], string> = {
  unmatched: 'Não identificado',
  repeated: 'Pago duas vezes',
  fee_cancelled: 'Mensalidade cancelada',
  short: 'Valor a menos',
  excess: 'Valor a mais',
  reversed: 'Estornado',
  unmatched_reversal: 'Estorno sem pagamento',
};

export const RETURN_COUNT_LABELS = {
  paidCount: 'Pagos',
  registeredCount: 'Registrados',
  rejectedCount: 'Rejeitados',
  writtenOffCount: 'Baixados',
  reviewCount: 'A conferir',
};
