import { Alert, Stack } from '@mui/material';
import type { ReactElement } from 'react';

import type { Schemas } from '../../api/client';
import { LinkButton } from '../../components/actions/LinkButton';
import { StatusChip } from '../../components/feedback/StatusChip';
import { DetailList } from '../../components/fields/DetailList';
import { PageHeader } from '../../components/pages/PageHeader';
import { RecordView } from '../../components/pages/RecordView';
import { SectionCard } from '../../components/pages/SectionCard';
import { formatDate, formatDateTime } from '../../utils/dates';
import { formatAddress, formatCpf, formatPhone } from '../../utils/formats';
import { APPLICATION_CHIPS } from './application-labels';
import { DecisionButtons } from './DecisionButtons';

type ApplicationReview = Schemas['ApplicationReview'];

function describeExistingMember({
  name,
  registrationNumber,
  status,
}: Schemas['MemberOption']): string {
  const consequence =
    status === 'cancelled'
      ? 'A filiação está cancelada: aprovar reativa a mesma ficha, com os dados deste pedido.'
      : 'A pessoa já é sócia, então o pedido só pode ser recusado.';
  return `Este CPF é de ${name}, matrícula ${registrationNumber}. ${consequence}`;
}

function ApplicationDetails({
  application,
}: {
  application: ApplicationReview;
}): ReactElement {
  const { status, member, rejectionReason, decidedAt } = application;

  return (
    <Stack gap={2}>
      {status === 'pending' && member && (
        <Alert severity="warning">{describeExistingMember(member)}</Alert>
      )}
      {rejectionReason && (
        <Alert severity="error">Motivo da recusa: {rejectionReason}</Alert>
      )}
      <SectionCard title="Dados pessoais">
        <Stack gap={2}>
          <DetailList
            details={{
              CPF: formatCpf(application.cpf),
              Nascimento: formatDate(application.birthDate),
              Telefone: formatPhone(application.phone),
            }}
          />
          <DetailList details={{ 'E-mail': application.email }} />
          <DetailList
            details={{ Endereço: formatAddress(application.address) }}
          />
        </Stack>
      </SectionCard>
      <SectionCard title="Trabalho">
        <DetailList
          details={{
            Empresa: application.employer,
            Cargo: application.jobTitle,
            Admissão: formatDate(application.admissionDate),
          }}
        />
      </SectionCard>
      <SectionCard title="Pedido">
        <DetailList
          details={{
            'Termo aceito': `Versão ${application.agreementVersion}`,
            'Aceito em': formatDateTime(application.acceptedAt),
            'Decidido em': decidedAt && formatDateTime(decidedAt),
          }}
        />
      </SectionCard>
    </Stack>
  );
}

export function ApplicationRecord(): ReactElement {
  return (
    <RecordView<ApplicationReview>>
      {application => (
        <>
          <PageHeader
            title={application.name}
            backTo="/applications"
            description={
              <StatusChip {...APPLICATION_CHIPS[application.status]} />
            }
            actions={
              <>
                {application.member && (
                  <LinkButton
                    to={`/members/${application.member.id}/show`}
                    label="Abrir ficha"
                  />
                )}
                {application.status === 'pending' && (
                  <DecisionButtons application={application} />
                )}
              </>
            }
          />
          <ApplicationDetails application={application} />
        </>
      )}
    </RecordView>
  );
}
