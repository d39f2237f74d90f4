import { Alert, Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

import type { Schemas } from '../../api/client';
import { DownloadButton } from '../../components/actions/DownloadButton';
import { LinkButton } from '../../components/actions/LinkButton';
import { StatusChip } from '../../components/feedback/StatusChip';
import { DetailList } from '../../components/fields/DetailList';
import { PageHeader } from '../../components/pages/PageHeader';
import { RecordView } from '../../components/pages/RecordView';
import { SectionCard } from '../../components/pages/SectionCard';
import { formatDateTime } from '../../utils/dates';
import { CardExpiry } from '../members/CardExpiry';
import { MEMBER_CHIPS } from '../members/member-labels';
import { DECLARATION_CHIPS } from './declaration-labels';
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
  const { dependent, notes } = request;
  return (
    <SectionCard title="Pedido">
      <Stack gap={2} whiteSpace="pre-line">
        <DetailList
          details={{
            Para: dependent ? `${dependent.name} (dependente)` : 'O titular',
          }}
        />
        <DetailList details={{ 'Observações do sócio': notes }} />
      </Stack>
    </SectionCard>
  );
}

function ProgressCard({
  request,
}: {
  request: StaffDeclaration;
}): ReactElement {
  const { status, startedAt, updatedAt, verificationCode } = request;
  const isFinished = status === 'ready' || status === 'rejected';
  return (
    <SectionCard title="Andamento">
      <Stack gap={2}>
        <DetailList
          details={{
            'Pedido em': formatDateTime(request.createdAt),
            'Iniciado em': startedAt && formatDateTime(startedAt),
            'Concluído em': isFinished && formatDateTime(updatedAt),
            Atendente: request.clerkName,
          }}
        />
        {verificationCode && (
          <DetailList details={{ 'Código de verificação': verificationCode }} />
        )}
      </Stack>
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
          Filiação: <StatusChip {...MEMBER_CHIPS[member.status]} />,
          'Validade da carteirinha': (
            <CardExpiry cardExpiry={member.cardExpiry} />
          ),
        }}
      />
    </SectionCard>
  );
}

export function DeclarationRecord(): ReactElement {
  return (
    <RecordView<StaffDeclaration>>
      {request => (
        <>
          <PageHeader
            title={request.type}
            backTo="/declarations"
            description={<StatusChip {...DECLARATION_CHIPS[request.status]} />}
            actions={renderActions(request)}
          />
          <Stack gap={2}>
            {request.rejectionReason && (
              <Alert severity="error">
                Motivo da recusa: {request.rejectionReason}
              </Alert>
            )}
            <MemberCard member={request.member} />
            <RequestCard request={request} />
            <ProgressCard request={request} />
          </Stack>
        </>
      )}
    </RecordView>
  );
}
