import { Barcode, FileDown } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import type { Schemas } from '../../api/client';
import { LinkButton } from '../../components/actions/LinkButton';
import { MoneyField } from '../../components/fields/formatted-fields';
import { ListPage } from '../../components/pages/ListPage';
import { renderBankFile, renderCountColumns } from './bank-file-columns';
import { ImportReturnButton } from './ImportReturnButton';
import { RETURN_COUNT_LABELS } from './treasury-labels';

const Column = DataTable.Col<Schemas['ReturnImportItem']>;

export function ReturnImportList(): ReactElement {
  return (
    <ListPage
      title="Retornos"
      description="Importe todo dia útil o arquivo de retorno do banco (CNAB 240)."
      actions={
        <>
          <LinkButton to="/slips" label="Boletos rejeitados" icon={Barcode} />
          <ImportReturnButton />
        </>
      }
      empty={{
        icon: FileDown,
        title: 'Nenhum retorno ainda',
        description: 'O banco responde a cada remessa no dia útil seguinte.',
      }}
    >
      <DataTable rowClick={false}>
        <Column label="Arquivo" render={renderBankFile} />
        {renderCountColumns(RETURN_COUNT_LABELS)}
        <Column
          source="receivedAmount"
          label="Recebido"
          field={MoneyField}
          align="right"
        />
      </DataTable>
    </ListPage>
  );
}
