import type { ReactElement } from 'react';
import {
  email,
  required,
  SelectInput,
  TextInput,
  useParams,
} from 'react-admin';
import { AddressInputs } from '../../components/inputs/AddressInputs';
import { createChoices } from '../../components/inputs/choices';
import { DayInput } from '../../components/inputs/date-inputs';
import { EmployerPicker } from '../../components/inputs/EmployerPicker';
import { FieldRow } from '../../components/inputs/FieldRow';
import {
  CpfInput,
  MoneyInput,
  PhoneInput,
} from '../../components/inputs/masked-inputs';
import { CreatePage, EditPage } from '../../components/pages/RecordFormPages';
import { SectionCard } from '../../components/pages/SectionCard';
import { NewEmployerDialog } from '../employers/NewEmployerDialog';
import { ExistingMemberAlert } from './ExistingMemberAlert';
import { PAYMENT_METHOD_LABELS } from './member-labels';

function MemberInputs(): ReactElement {
  return (
    <>
      <SectionCard title="Dados pessoais">
        <FieldRow columns="2fr 1fr 1fr">
          <TextInput
            source="name"
            label="Nome completo"
            autoFocus
            validate={required()}
          />
          <CpfInput source="cpf" label="CPF" validate={required()} />
          <DayInput source="birthDate" label="Nascimento" />
        </FieldRow>
        <ExistingMemberAlert />
        <FieldRow>
          <TextInput
            source="email"
            label="E-mail"
            type="email"
            validate={email()}
            helperText="Sem e-mail próprio, o sócio entra com um código de acesso impresso."
          />
          <PhoneInput source="phone" label="Telefone" />
        </FieldRow>
      </SectionCard>
      <SectionCard title="Trabalho e mensalidade">
        <FieldRow>
          <EmployerPicker
            create={<NewEmployerDialog />}
            createItemLabel="Cadastrar “%{item}”"
          />
          <TextInput source="jobTitle" label="Cargo" />
          <DayInput source="admissionDate" label="Admissão" />
        </FieldRow>
        <FieldRow>
          <SelectInput
            source="paymentMethod"
            label="Forma de pagamento"
            choices={createChoices(PAYMENT_METHOD_LABELS)}
            validate={required()}
          />
          <MoneyInput
            source="feeAmount"
            label="Mensalidade individual"
            helperText="Deixe em branco para cobrar o valor padrão."
          />
          <DayInput source="memberSince" label="Sócio desde" />
        </FieldRow>
      </SectionCard>
      <SectionCard title="Endereço">
        <AddressInputs />
      </SectionCard>
    </>
  );
}

export function MemberCreate(): ReactElement {
  return (
    <CreatePage
      title="Novo sócio"
      redirect="show"
      defaultValues={{ paymentMethod: 'slip' }}
    >
      <MemberInputs />
      <SectionCard title="Carteirinha">
        <FieldRow>
          <TextInput
            source="registrationNumber"
            label="Matrícula"
            helperText="Deixe em branco para usar o próximo número."
          />
          <DayInput
            source="cardExpiry"
            label="Validade"
            helperText="Deixe em branco para valer por um ano."
          />
        </FieldRow>
      </SectionCard>
    </CreatePage>
  );
}

export function MemberEdit(): ReactElement {
  const { id } = useParams();
  return (
    <EditPage
      title="Editar sócio"
      redirect="show"
      backTo={`/members/${id}/show`}
    >
      <MemberInputs />
    </EditPage>
  );
}
