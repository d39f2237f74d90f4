import { Alert, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { useGetOne, useParams } from 'react-admin';

import type { Schemas } from '../../api/client';
import { DownloadButton } from '../../components/actions/DownloadButton';
import { LinkButton } from '../../components/actions/LinkButton';
import { QueryView } from '../../components/feedback/QueryView';
import { StatusChip } from '../../components/feedback/StatusChip';
import { DetailList } from '../../components/fields/DetailList';
import { PageHeader } from '../../components/pages/PageHeader';
import { SectionCard } from '../../components/pages/SectionCard';
import { formatDate, formatDateTime } from '../../utils/dates';
import { MEMBER_STATUSES } from '../members/member-labels';
import { DECLARATION_STATUSES } from './declaration-labels';
import {
  AttachButton,
  GenerateButton,
  RejectButton,
  StartButton,
} from './DeclarationActions';

type StaffDeclaration = Schemas['StaffDeclaration'];

function renderActions(request: StaffDeclaration): ReactNode {
  switch (request.status) {
    case 'submitted':
      return <StartButton request={request} />;
    case 'in_progress':
      return (
        <>
          <RejectButton request={request} />
          <AttachButton request={request} />
          <GenerateButton request={request} />
        </>
      );
    case 'ready':
      return (
        <DownloadButton
          label="Baixar PDF"
          url={`/staff/declarations/${request.id}/file`}
          fileName={`declaracao-${request.member.registrationNumber}.pdf`}
        />
      );
    case 'rejected':
      return null;
  }
}

function RequestCard({ request }: { request: StaffDeclaration }): ReactElement {
  const { status, startedAt, updatedAt, verificationCode } = request;
  const isFinished = status === 'ready' || status === 'rejected';

  return (
    <SectionCard title="Pedido">
      <DetailList
        details={{
          'Pedido em': formatDateTime(request.createdAt),
          'Iniciado em': startedAt && formatDateTime(startedAt),
          'Concluído em': isFinished && formatDateTime(updatedAt),
          Atendente: request.clerkName,
          Para: request.dependent
            ? `${request.dependent.name} (dependente)`
            : 'O titular',
          ...(verificationCode && {
            'Código de verificação': verificationCode,
          }),
        }}
      />
      <Typography variant="caption" component="p" color="textSecondary" mt={2}>
        Observações do sócio
      </Typography>
      <Typography whiteSpace="pre-line" sx={{ overflowWrap: 'anywhere' }}>
        {request.notes ?? '—'}
      </Typography>
    </SectionCard>
  );
}

function MemberCard({
  member,
}: Pick<StaffDeclaration, 'member'>): ReactElement {
  return (
    <SectionCard
      title="Sócio"
      actions={
        <LinkButton
          to={`/members/${member.id}/show`}
          label="Abrir ficha"
          size="small"
        />
      }
    >
      <DetailList
        details={{
          Nome: member.name,
          Matrícula: member.registrationNumber,
          Filiação: <StatusChip {...MEMBER_STATUSES[member.status]} />,
          'Validade da carteirinha': formatDate(member.cardExpiry),
        }}
      />
    </SectionCard>
  );
}

export function DeclarationRecord(): ReactElement {
  const { id } = useParams();
  const query = useGetOne<StaffDeclaration>('declarations', { id: id! });

  return (
    <QueryView query={query}>
      {request => (
        <>
          <PageHeader
            title={request.type}
            backTo="/declarations"
            description={
              <StatusChip {...DECLARATION_STATUSES[request.status]} />
            }
            actions={renderActions(request)}
          />
          <Stack gap={2}>
            {request.rejectionReason && (
              <Alert severity="error">
                Motivo da recusa: {request.rejectionReason}
              </Alert>
            )}
            <RequestCard request={request} />
            <MemberCard member={request.member} />
          </Stack>
        </>
      )}
    </QueryView>
  );
}
