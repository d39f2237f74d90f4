import type { ReactElement } from 'react';
import { email, required, SelectInput, TextInput } from 'react-admin';
import { api, unwrapData, type Schemas } from '../../api/client';
import { AddressInputs } from '../../components/inputs/AddressInputs';
import { createChoices } from '../../components/inputs/choices';
import { FieldRow } from '../../components/inputs/FieldRow';
import { CnpjInput, PhoneInput } from '../../components/inputs/masked-inputs';
import { WebAddressInput } from '../../components/inputs/WebAddressInput';
import { PageHeader } from '../../components/pages/PageHeader';
import { SectionCard } from '../../components/pages/SectionCard';
import { SettingsForm } from '../../components/pages/SettingsForm';

const TIME_ZONE_LABELS: Record<
  Schemas['EditableUnionSettings']['timeZone'],
  string
> = {
  'America/Sao_Paulo': 'Brasília (UTC−3)',
  'America/Manaus':
    'Manaus, Cuiabá, Campo Grande, Porto Velho e Boa Vista (UTC−4)',
  'America/Rio_Branco': 'Rio Branco (UTC−5)',
  'America/Noronha': 'Fernando de Noronha (UTC−2)',
};

export function UnionSettingsPage(): ReactElement {
  return (
    <>
      <PageHeader
        title="Dados do sindicato"
        description="Aparecem no aplicativo, nos boletos e nas declarações."
      />
      <SettingsForm
        name="union"
        load={() => unwrapData(api.GET('/staff/union'))}
        save={body => api.PUT('/staff/union', { body })}
      >
        <SectionCard title="Identificação">
          <FieldRow columns="2fr 1fr">
            <TextInput source="name" label="Nome" validate={required()} />
            <CnpjInput source="cnpj" label="CNPJ" />
          </FieldRow>
          <FieldRow columns="2fr 1fr">
            <SelectInput
              source="timeZone"
              label="Fuso horário"
              helperText="Define o horário das consultas e a virada do dia nos vencimentos."
              choices={createChoices(TIME_ZONE_LABELS)}
              validate={required()}
            />
            <PhoneInput source="phone" label="Telefone" />
          </FieldRow>
          <AddressInputs />
        </SectionCard>
        <SectionCard
          title="Canais"
          description="Um canal em branco não aparece no aplicativo."
        >
          <FieldRow>
            <PhoneInput source="whatsapp" label="WhatsApp" />
            <TextInput
              source="email"
              label="E-mail"
              type="email"
              validate={email()}
            />
          </FieldRow>
          <FieldRow>
            <WebAddressInput source="websiteUrl" label="Site" />
            <WebAddressInput source="instagramUrl" label="Instagram" />
            <WebAddressInput source="facebookUrl" label="Facebook" />
          </FieldRow>
        </SectionCard>
        <SectionCard
          title="Serviços online"
          description="Páginas oficiais que o aplicativo abre."
        >
          <FieldRow>
            <WebAddressInput
              source="terminationApprovalUrl"
              label="Homologação"
            />
            <WebAddressInput source="complaintUrl" label="Denúncia" />
          </FieldRow>
        </SectionCard>
      </SettingsForm>
    </>
  );
}
