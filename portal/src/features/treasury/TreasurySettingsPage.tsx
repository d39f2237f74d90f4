import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import {
  BooleanInput,
  maxValue,
  minValue,
  NumberInput,
  required,
  TextInput,
  type Validator,
} from 'react-admin';
import { DownloadButton } from '../../components/actions/DownloadButton';
import { FieldRow } from '../../components/inputs/FieldRow';
import { MoneyInput } from '../../components/inputs/masked-inputs';
import { PageHeader } from '../../components/pages/PageHeader';
import { SectionCard } from '../../components/pages/SectionCard';
import { SettingsForm } from '../../components/pages/SettingsForm';
import { ImportButton } from '../imports/ImportButton';
import { BankAccountInputs } from './BankAccountInputs';
import { loadSettings, saveSettings } from './treasury-settings';

function requireDayCount(maximum: number): Validator[] {
  return [required(), minValue(1), maxValue(maximum)];
}

export function TreasurySettingsPage(): ReactElement {
  return (
    <>
      <PageHeader
        title="Dados de cobrança"
        description="Valem para as próximas mensalidades e boletos."
      />
      <SettingsForm name="treasury" load={loadSettings} save={saveSettings}>
        <SectionCard title="Mensalidade">
          <FieldRow columns="2fr 2fr 3fr">
            <MoneyInput source="standardFeeAmount" label="Valor padrão" />
            <NumberInput
              source="dueDay"
              label="Dia do vencimento"
              validate={requireDayCount(31)}
            />
            <NumberInput
              source="confirmationBusinessDays"
              label="Dias úteis para confirmar um pagamento"
              helperText="O prazo que o aplicativo informa ao sócio."
              validate={requireDayCount(30)}
            />
          </FieldRow>
          <BooleanInput
            source="isDueNextMonth"
            label="Vence no mês seguinte ao da competência"
          />
          <TextInput
            source="pixKey"
            label="Chave Pix"
            helperText="CNPJ, e-mail, telefone com +55 ou chave aleatória. Com ela, o aplicativo oferece o Pix copia e cola."
          />
        </SectionCard>
        <SectionCard title="Boletos">
          <BankAccountInputs />
          <FieldRow columns="1fr 2fr">
            <NumberInput
              source="writeOffDays"
              label="Dias até a baixa"
              helperText="Contados do vencimento."
              validate={requireDayCount(999)}
            />
            <TextInput
              source="paymentPlace"
              label="Local de pagamento"
              validate={required()}
            />
          </FieldRow>
        </SectionCard>
        <SectionCard
          title="Para começar"
          description="O banco precisa aprovar uma remessa e boletos de teste antes do primeiro envio. Salve a conta antes de baixá-los."
        >
          <Stack direction="row" flexWrap="wrap" gap={1}>
            <DownloadButton
              label="Baixar arquivos de homologação"
              method="POST"
              url="/staff/remittances/approval-samples"
              fileName="homologacao.zip"
            />
            <ImportButton kind="fee-history" label="Importar histórico" />
            <ImportButton
              kind="digital-lines"
              label="Importar boletos de outro banco"
            />
          </Stack>
        </SectionCard>
      </SettingsForm>
    </>
  );
}
