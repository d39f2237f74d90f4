import type { FeeState } from '../../services/fees/fee-state';
import type { Tone } from '../../themes';

export const FEE_TONES: Record<FeeState, Tone> = {
  open: 'info',
  overdue: 'danger',
  paid: 'success',
  cancelled: 'neutral',
  payroll: 'neutral',
};
