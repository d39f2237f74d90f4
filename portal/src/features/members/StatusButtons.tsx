import { CirclePause, UserCheck, UserX } from 'lucide-react';
import type { ReactElement } from 'react';
import { api, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { ReasonInput } from '../../components/inputs/ReasonInput';

const STATUS_ACTIONS = [
  {
    status: 'active',
    label: 'Reativar',
    icon: UserCheck,
    tone: 'success',
    description: 'A carteirinha volta a valer, se estiver dentro da validade.',
    successMessage: 'Sócio reativado.',
  },
  {
    status: 'suspended',
    label: 'Suspender',
    icon: CirclePause,
    tone: 'warning',
    description: 'A carteirinha deixa de valer nos convênios até a reativação.',
    successMessage: 'Sócio suspenso.',
  },
  {
    status: 'cancelled',
    label: 'Cancelar filiação',
    icon: UserX,
    tone: 'danger',
    description:
      'A pessoa deixa de ser sócia e a carteirinha deixa de valer. O histórico é mantido.',
    successMessage: 'Filiação cancelada.',
  },
] as const;

export function StatusButtons({
  member,
}: {
  member: Schemas['StaffMember'];
}): ReactElement[] {
  return STATUS_ACTIONS.filter(({ status }) => status !== member.status).map(
    ({ status, ...action }) => (
      <ActionButton
        key={status}
        {...action}
        size="small"
        title={`${action.label}: ${member.name}`}
        onSubmit={({ reason }: { reason: string }) =>
          api.PUT('/staff/members/{member_id}/status', {
            params: { path: { member_id: member.id } },
            body: { status, reason },
          })
        }
      >
        <ReasonInput helperText="Só a equipe do sindicato vê o motivo." />
      </ActionButton>
    ),
  );
}
