import { CircleCheck, Send } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable, useListContext } from 'react-admin';
import { api, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { TitleCell } from '../../components/fields/TitleCell';
import { ListPage } from '../../components/pages/ListPage';
import { formatMonth } from '../../utils/dates';
import { formatMoney } from '../../utils/formats';

const Column = DataTable.Col<Schemas['SlipItem']>;

/** Without `slipId`, resends every rejected slip. */
function ResendButton({ slipId }: { slipId?: string }): ReactElement {
  return (
    <ActionButton
      label={slipId ? 'Reenviar' : 'Reenviar todos'}
      size={slipId ? 'small' : 'medium'}
      icon={Send}
      title="Reenviar ao banco?"
      description="A próxima remessa leva os dados atuais do cadastro. Corrija-os antes."
      onSubmit={() =>
        api.POST('/staff/slips/resend', {
          body: { slipIds: slipId ? [slipId] : null },
        })
      }
      successMessage="Entra na próxima remessa."
    />
  );
}

function ResendAllButton(): ReactElement | null {
  return useListContext().total ? <ResendButton /> : null;
}

export function RejectedSlipList(): ReactElement {
  return (
    <ListPage
      title="Boletos rejeitados"
      description="Peça ao atendimento para corrigir o cadastro e reenvie."
      backTo="/return-imports"
      filter={{ status: 'rejected' }}
      actions={<ResendAllButton />}
      empty={{
        icon: CircleCheck,
        title: 'Nenhum boleto rejeitado',
        description: 'Os boletos que o banco recusar aparecem aqui.',
      }}
    >
      <DataTable rowClick={false}>
        <Column
          label="Sócio"
          render={slip => (
            <TitleCell
              title={slip.memberName}
              caption={`${formatMonth(slip.referenceMonth)} · ${formatMoney(slip.amount)}`}
              to={`/members/${slip.memberId}/show`}
            />
          )}
        />
        <Column source="rejectionReason" label="Motivo do banco" />
        <Column
          label="Ações"
          align="right"
          render={slip => <ResendButton slipId={slip.id} />}
        />
      </DataTable>
    </ListPage>
  );
}
