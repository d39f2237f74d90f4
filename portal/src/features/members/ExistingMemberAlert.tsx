import { Alert } from '@mui/material';
import type { ReactElement } from 'react';
import { useGetList, useRecordContext } from 'react-admin';
import { useWatch } from 'react-hook-form';
import type { Schemas } from '../../api/client';
import { LIST_META } from '../../api/data-provider';
import { LinkButton } from '../../components/actions/LinkButton';
import { MEMBER_CHIPS } from './member-labels';

const CPF_LENGTH = 11;

/** Names the other member who has the form's `cpf`, before the remaining fields are typed. */
export function ExistingMemberAlert(): ReactElement | null {
  const cpf: string | null = useWatch({ name: 'cpf' });
  const savedCpf = useRecordContext()?.cpf;
  const { data: members } = useGetList<Schemas['MemberSummary']>(
    'members',
    { filter: { q: cpf }, meta: LIST_META },
    { enabled: cpf?.length === CPF_LENGTH && cpf !== savedCpf },
  );
  const member = members?.find(candidate => candidate.cpf === cpf);
  if (!member || cpf === savedCpf) {
    return null;
  }
  return (
    <Alert
      severity="warning"
      sx={{ mb: 2, alignItems: 'center', '& a': { whiteSpace: 'nowrap' } }}
      action={
        <LinkButton
          to={`/members/${member.id}/show`}
          label="Abrir ficha"
          size="small"
        />
      }
    >
      Este CPF é de {member.name}, matrícula {member.registrationNumber} (
      {MEMBER_CHIPS[member.status].label.toLowerCase()}).
    </Alert>
  );
}
