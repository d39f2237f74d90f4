import { LockKeyhole } from 'lucide-react';
import type { ReactElement } from 'react';
import {
  BooleanInput,
  email,
  RadioButtonGroupInput,
  required,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { api, type Schemas } from '../../api/client';
import { NewPasswordInput } from '../../auth/NewPasswordInput';
import { ROLE_LABELS, type StaffRole } from '../../auth/roles';
import { ActionButton } from '../../components/actions/ActionButton';
import { TitleCell } from '../../components/fields/TitleCell';
import { createChoices } from '../../components/inputs/choices';
import { FieldRow } from '../../components/inputs/FieldRow';
import { CreatePage, EditPage } from '../../components/pages/RecordFormPages';
import { SectionCard } from '../../components/pages/SectionCard';

const ROLE_DESCRIPTIONS: Record<StaffRole, string> = {
  administrator: 'Tudo, inclusive a equipe e a auditoria.',
  front_desk: 'Sócios, dependentes, filiações e declarações.',
  clinic: 'Agenda, profissionais e consultas.',
  treasury: 'Mensalidades e boletos. Consulta o cadastro, sem ver a clínica.',
  communications: 'Notícias, benefícios e avisos. Não vê dados de sócios.',
};

function renderRole({
  id,
  name,
}: {
  id: StaffRole;
  name: string;
}): ReactElement {
  return <TitleCell title={name} caption={ROLE_DESCRIPTIONS[id]} />;
}

function StaffAccountInputs({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <>
      <SectionCard title="Pessoa">
        <FieldRow>
          <TextInput
            source="name"
            label="Nome"
            autoFocus
            validate={required()}
          />
          <TextInput
            source="email"
            label="E-mail"
            type="email"
            autoComplete="off"
            validate={[required(), email()]}
          />
        </FieldRow>
        {children}
      </SectionCard>
      <SectionCard title="Acesso">
        <RadioButtonGroupInput
          source="role"
          label="Perfil"
          row={false}
          choices={createChoices(ROLE_LABELS)}
          optionText={renderRole}
          validate={required()}
          sx={{ '& .MuiFormControlLabel-root': { my: 0.5 } }}
        />
      </SectionCard>
    </>
  );
}

function ResetPasswordButton(): ReactElement {
  const { id, name } = useRecordContext<Schemas['ManagedAccount']>()!;
  return (
    <ActionButton
      label="Definir nova senha"
      icon={LockKeyhole}
      title={`Nova senha de ${name}`}
      description="A pessoa é desconectada e passa a entrar com a senha que você informar a ela."
      onSubmit={(body: Schemas['StaffPasswordReset']) =>
        api.PUT('/staff/accounts/{account_id}/password', {
          params: { path: { account_id: id } },
          body,
        })
      }
      successMessage="Nova senha definida."
    >
      <NewPasswordInput source="password" label="Nova senha" />
    </ActionButton>
  );
}

export function StaffAccountCreate(): ReactElement {
  return (
    <CreatePage title="Nova conta" defaultValues={{ role: 'front_desk' }}>
      <StaffAccountInputs>
        <NewPasswordInput source="password" label="Senha inicial" />
      </StaffAccountInputs>
    </CreatePage>
  );
}

export function StaffAccountEdit(): ReactElement {
  return (
    <EditPage title="Editar conta" actions={<ResetPasswordButton />}>
      <StaffAccountInputs>
        <BooleanInput
          source="isActive"
          label="Conta ativa"
          helperText="Ao desativar, a pessoa perde o acesso na hora."
        />
      </StaffAccountInputs>
    </EditPage>
  );
}
