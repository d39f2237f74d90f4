import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/client';
import { DetailList } from '../../components/fields/DetailList';
import { SectionCard } from '../../components/pages/SectionCard';
import { formatDate } from '../../utils/dates';
import {
  formatAddress,
  formatCpf,
  formatMoney,
  formatPhone,
} from '../../utils/formats';
import { MEMBER_CHIPS, PAYMENT_METHOD_LABELS } from './member-labels';
import { MemberCardPreview } from './MemberCardPreview';
import { PhotoButtons } from './PhotoButtons';
import { RenewCardButton } from './RenewalButtons';
import { StatusButtons } from './StatusButtons';

interface MemberDetailsProps {
  member: Schemas['StaffMember'];
  canEdit: boolean;
}

function describeAppAccess({
  erasedAt,
  hasPassword,
}: Schemas['StaffMember']): string {
  if (erasedAt) {
    return 'Conta excluída';
  }
  return hasPassword ? 'Senha criada' : 'Ainda não acessou';
}

export function MemberDetails({
  member,
  canEdit,
}: MemberDetailsProps): ReactElement {
  return (
    <Box
      display="grid"
      gap={2}
      alignItems="start"
      gridTemplateColumns={{ xs: '1fr', md: '300px 1fr', lg: '360px 1fr' }}
    >
      <Stack gap={1}>
        <MemberCardPreview member={member} />
        {canEdit && member.status === 'active' && (
          <RenewCardButton member={member} />
        )}
        {canEdit && <PhotoButtons member={member} />}
      </Stack>
      <Stack gap={2}>
        <SectionCard title="Dados pessoais">
          <DetailList
            details={{
              CPF: formatCpf(member.cpf),
              Nascimento: member.birthDate && formatDate(member.birthDate),
              Aplicativo: describeAppAccess(member),
            }}
          />
          <Stack gap={2} mt={2}>
            <Box
              display="grid"
              gap={2}
              gridTemplateColumns={{ xs: '1fr', lg: 'repeat(3, 1fr)' }}
            >
              <DetailList
                details={{
                  Telefone: member.phone && formatPhone(member.phone),
                }}
              />
              <Box gridColumn={{ lg: 'span 2' }}>
                <DetailList details={{ 'E-mail': member.email }} />
              </Box>
            </Box>
            <DetailList details={{ Endereço: formatAddress(member.address) }} />
          </Stack>
        </SectionCard>
        <SectionCard title="Trabalho e mensalidade">
          <DetailList
            details={{
              Empresa: member.employerName,
              Cargo: member.jobTitle,
              Admissão:
                member.admissionDate && formatDate(member.admissionDate),
              'Sócio desde':
                member.memberSince && formatDate(member.memberSince),
              'Forma de pagamento': PAYMENT_METHOD_LABELS[member.paymentMethod],
              Mensalidade: member.feeAmount
                ? formatMoney(member.feeAmount)
                : 'Valor padrão',
            }}
          />
        </SectionCard>
        <SectionCard
          title={`Situação: ${MEMBER_CHIPS[member.status].label}`}
          actions={canEdit && <StatusButtons member={member} />}
        >
          <Typography color="textSecondary" sx={{ overflowWrap: 'anywhere' }}>
            {member.statusReason
              ? `Motivo: ${member.statusReason}`
              : 'Nenhum motivo registrado.'}
          </Typography>
        </SectionCard>
      </Stack>
    </Box>
  );
}
