import { Button } from '@mui/material';
import { Ban, ExternalLink, KeyRound, Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { DataTable, required, TextInput } from 'react-admin';
import { api, unwrapData, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { SecretDialog } from '../../components/actions/SecretDialog';
import { StatusChip } from '../../components/feedback/StatusChip';
import {
  UnionDateField,
  UnionDateTimeField,
} from '../../components/fields/formatted-fields';
import { TitleCell } from '../../components/fields/TitleCell';
import { SearchFilter } from '../../components/inputs/SearchFilter';
import { ListPage } from '../../components/pages/ListPage';

type PartnerKey = Schemas['StaffPartnerKey'];

const Column = DataTable.Col<PartnerKey>;

const CARD_CHECK_URL = `${location.origin}${import.meta.env.BASE_URL}validar/`;

const INSTRUCTIONS = [
  `No celular ou no computador do caixa, abra ${CARD_CHECK_URL}`,
  'Toque em "Chave do convênio" e digite a chave acima.',
  'Não repasse a chave: ela dá acesso ao nome e à foto dos sócios.',
];

function IssueKeyButton(): ReactElement {
  const [issuedKey, setIssuedKey] = useState<Schemas['IssuedPartnerKey']>();
  return (
    <>
      <ActionButton
        label="Nova chave"
        confirmLabel="Emitir chave"
        variant="contained"
        icon={Plus}
        title="Nova chave de convênio"
        description="Emita uma chave para cada estabelecimento."
        onSubmit={(body: Schemas['PartnerKeyInput']) =>
          unwrapData(api.POST('/staff/partner-keys', { body }))
        }
        onSuccess={setIssuedKey}
      >
        <TextInput
          source="partnerName"
          label="Nome do convênio"
          autoFocus
          validate={required()}
        />
      </ActionButton>
      {issuedKey && (
        <SecretDialog
          title={`Chave de ${issuedKey.partnerName}`}
          description="Guarde esta chave. Ela não será mostrada de novo."
          secret={issuedKey.key}
          instructions={INSTRUCTIONS}
          onClose={() => setIssuedKey(undefined)}
        />
      )}
    </>
  );
}

function renderStatus({ revokedAt }: PartnerKey): ReactElement {
  return revokedAt ? (
    <StatusChip label="Revogada" tone="neutral" />
  ) : (
    <StatusChip label="Ativa" tone="success" />
  );
}

function renderRevokeButton({
  id,
  partnerName,
  revokedAt,
}: PartnerKey): ReactElement | null {
  return revokedAt ? null : (
    <ActionButton
      label="Revogar"
      size="small"
      icon={Ban}
      tone="danger"
      title={`Revogar a chave de ${partnerName}?`}
      description="O convênio deixa de consultar matrículas agora. A leitura do código QR continua funcionando."
      onSubmit={() =>
        api.DELETE('/staff/partner-keys/{key_id}', {
          params: { path: { key_id: id } },
        })
      }
      successMessage="Chave revogada."
    />
  );
}

export function PartnerKeyList(): ReactElement {
  return (
    <ListPage
      title="Chaves de convênio"
      description="Permitem validar a carteirinha pela matrícula ou pelo código de barras."
      actions={
        <>
          <Button
            href={CARD_CHECK_URL}
            target="_blank"
            variant="outlined"
            startIcon={<ExternalLink />}
          >
            Página de validação
          </Button>
          <IssueKeyButton />
        </>
      }
      filters={<SearchFilter placeholder="Nome do convênio" />}
      empty={{
        icon: KeyRound,
        title: 'Nenhuma chave ainda',
        description: 'Emita a primeira em "Nova chave" e entregue ao convênio.',
      }}
    >
      <DataTable rowClick={false}>
        <Column
          label="Convênio"
          render={key => (
            <TitleCell
              title={key.partnerName}
              caption={`Termina em ${key.keySuffix}`}
            />
          )}
        />
        <Column source="createdAt" label="Emitida em" field={UnionDateField} />
        <Column
          source="lastUsedAt"
          label="Última consulta"
          field={UnionDateTimeField}
        />
        <Column label="Situação" render={renderStatus} />
        <Column label="Ações" align="right" render={renderRevokeButton} />
      </DataTable>
    </ListPage>
  );
}
