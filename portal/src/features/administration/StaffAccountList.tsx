import { ShieldUser } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import type { Schemas } from '../../api/client';
import { ROLE_LABELS } from '../../auth/roles';
import { NewRecordButton } from '../../components/actions/NewRecordButton';
import { StatusChip } from '../../components/feedback/StatusChip';
import { PersonAvatar } from '../../components/fields/PersonAvatar';
import { TitleCell } from '../../components/fields/TitleCell';
import { SearchFilter } from '../../components/inputs/SearchFilter';
import { ListPage } from '../../components/pages/ListPage';

type Account = Schemas['ManagedAccount'];

const Column = DataTable.Col<Account>;

function renderName({ id, name, email }: Account): ReactElement {
  return (
    <TitleCell
      title={name}
      caption={email}
      to={`/accounts/${id}`}
      leading={<PersonAvatar name={name} />}
    />
  );
}

function renderStatus({ isActive }: Account): ReactElement {
  return isActive ? (
    <StatusChip label="Ativa" tone="success" />
  ) : (
    <StatusChip label="Desativada" tone="neutral" />
  );
}

export function StaffAccountList(): ReactElement {
  return (
    <ListPage
      title="Equipe"
      description="Quem entra no painel e o que cada pessoa pode ver."
      actions={<NewRecordButton label="Nova conta" />}
      filters={<SearchFilter placeholder="Nome ou e-mail" />}
      empty={{
        icon: ShieldUser,
        title: 'Nenhuma conta',
        description: 'Crie uma conta para cada pessoa da equipe.',
      }}
    >
      <DataTable rowClick="edit">
        <Column label="Pessoa" render={renderName} />
        <Column label="Perfil" render={account => ROLE_LABELS[account.role]} />
        <Column label="Conta" render={renderStatus} />
      </DataTable>
    </ListPage>
  );
}
