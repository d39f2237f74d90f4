import { Alert, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

import type { Schemas } from '../../api/client';
import { DownloadButton } from '../../components/actions/DownloadButton';
import { LinkButton } from '../../components/actions/LinkButton';
import { StatusChip } from '../../components/feedback/StatusChip';
import { DetailList } from '../../components/fields/DetailList';
import { PageHeader } from '../../components/pages/PageHeader';
import { RecordView } from '../../components/pages/RecordView';
import { SectionCard } from '../../components/pages/SectionCard';
import { formatDate, formatDateTime } from '../../utils/dates';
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
          Filiação: <StatusChip {...MEMBER_CHIPS[member.status]} />,
          'Validade da carteirinha': formatDate(member.cardExpiry),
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
          </Stack>
        </>
      )}
    </RecordView>
  );
}
