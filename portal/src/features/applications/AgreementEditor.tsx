import type { ReactElement } from 'react';
import { maxLength, required, TextInput, useRecordContext } from 'react-admin';

import { api, unwrapData, type Schemas } from '../../api/client';
import { PageHeader } from '../../components/pages/PageHeader';
import { SectionCard } from '../../components/pages/SectionCard';
import { SettingsForm } from '../../components/pages/SettingsForm';
import { formatDateTime } from '../../utils/dates';

const MAX_TEXT_LENGTH = 20_000;

function AgreementCard(): ReactElement {
  const { version, publishedAt } =
    useRecordContext<Schemas['AgreementDetail']>()!;

  return (
    <SectionCard
      title={`Versão ${version}`}
      description={`Em vigor desde ${formatDateTime(publishedAt)}.`}
    >
      <TextInput
        source="text"
        label="Texto do termo"
        multiline
        minRows={12}
        validate={[required(), maxLength(MAX_TEXT_LENGTH)]}
      />
    </SectionCard>
  );
}

export function AgreementEditor(): ReactElement {
  return (
    <>
      <PageHeader
        title="Termo de filiação"
        description="Salvar publica uma nova versão. Cada pedido guarda a versão que a pessoa aceitou."
        backTo="/applications"
      />
      <SettingsForm
        name="agreement"
        load={() => unwrapData(api.GET('/staff/agreement'))}
        save={({ text }) => api.PUT('/staff/agreement', { body: { text } })}
      >
        <AgreementCard />
      </SettingsForm>
    </>
  );
}
