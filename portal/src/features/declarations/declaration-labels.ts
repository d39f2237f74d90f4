import type { Schemas } from '../../api/client';
import type { StatusChipProps } from '../../components/feedback/StatusChip';

export const DECLARATION_CHIPS: Record<
  Schemas['DeclarationStatus'],
  StatusChipProps
> = {
  submitted: { label: 'Enviado', tone: 'info' },
  in_progress: { label: 'Em preparo', tone: 'warning' },
  ready: { label: 'Pronto', tone: 'success' },
  rejected: { label: 'Recusado', tone: 'danger' },
};

/** The keys are those of `PLACEHOLDERS` in the server's declarations/templates.py. */
export const PLACEHOLDER_DESCRIPTIONS = {
  beneficiario: 'Nome e CPF do sócio, ou do dependente com o titular',
  socio: 'Nome do sócio',
  cpf: 'CPF do sócio',
  matricula: 'Número da matrícula',
  situacao: 'Filiação ativa, suspensa ou cancelada',
  socio_desde: 'Data de filiação',
  validade: 'Validade da carteirinha',
  empresa: 'Empresa onde trabalha',
  cargo: 'Cargo',
  sindicato: 'Nome do sindicato',
};
