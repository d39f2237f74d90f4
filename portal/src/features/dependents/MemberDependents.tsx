import { Divider, Stack } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { UsersRound } from 'lucide-react';
import type { ReactElement } from 'react';
import { useRecordContext } from 'react-admin';

import type { Schemas } from '../../api/client';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { FieldsSkeleton } from '../../components/feedback/skeletons';
import { PersonAvatar } from '../../components/fields/PersonAvatar';
import { TitleCell } from '../../components/fields/TitleCell';
import { SectionCard } from '../../components/pages/SectionCard';
import { formatDate } from '../../utils/dates';
import { formatCpf } from '../../utils/formats';
import { ImportButton } from '../imports/ImportButton';
import { fetchDependents } from './dependent-requests';
import {
  AddDependentButton,
  DependentActions,
  KINSHIP_LABELS,
} from './DependentActions';

function DependentSummary({
  name,
  kinship,
  birthDate,
  cpf,
  photoUrl,
}: Schemas['DependentDetail']): ReactElement {
  const details = [
    KINSHIP_LABELS[kinship],
    `Nascimento ${formatDate(birthDate)}`,
    cpf ? `CPF ${formatCpf(cpf)}` : 'Sem CPF',
  ];
  return (
    <TitleCell
      title={name}
      caption={details.join(' · ')}
      leading={<PersonAvatar name={name} photoUrl={photoUrl} size={48} />}
    />
  );
}

export function MemberDependents({
  memberId,
}: {
  memberId: string;
}): ReactElement {
  const isErased = Boolean(
    useRecordContext<Schemas['StaffMember']>()?.erasedAt,
  );
  const query = useQuery({
    queryKey: ['members', memberId, 'dependents'],
    queryFn: () => fetchDependents(memberId),
  });

  return (
    <SectionCard
      title="Dependentes"
      actions={
        !isErased && (
          <>
            <ImportButton kind="dependents" label="Importar planilha" />
            <AddDependentButton memberId={memberId} />
          </>
        )
      }
    >
      <QueryView query={query} skeleton={<FieldsSkeleton count={2} />}>
        {dependents =>
          dependents.length === 0 ? (
            <EmptyState
              icon={UsersRound}
              title="Nenhum dependente"
              description={
                isErased
                  ? 'Os dependentes são apagados junto com a conta.'
                  : 'Cadastre aqui, ou o sócio cadastra pelo aplicativo.'
              }
            />
          ) : (
            <Stack gap={1.5} divider={<Divider />}>
              {dependents.map(dependent => (
                <Stack
                  key={dependent.id}
                  direction="row"
                  flexWrap="wrap"
                  alignItems="center"
                  justifyContent="space-between"
                  gap={1.5}
                >
                  <DependentSummary {...dependent} />
                  <DependentActions memberId={memberId} dependent={dependent} />
                </Stack>
              ))}
            </Stack>
          )
        }
      </QueryView>
    </SectionCard>
  );
}
