import type { DeclarationStatus } from '../../services/api';
import type { Tone } from '../../themes';

export const DECLARATION_TONES: Record<DeclarationStatus, Tone> = {
  submitted: 'info',
  in_progress: 'warning',
  ready: 'success',
  rejected: 'danger',
};
