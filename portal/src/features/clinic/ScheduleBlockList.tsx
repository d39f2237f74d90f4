import { CalendarOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import type { Schemas } from '../../api/client';
import { TitleCell } from '../../components/fields/TitleCell';
import { ListPage } from '../../components/pages/ListPage';
import { getUnionToday } from '../../utils/dates';
import { BlockScheduleButton } from './BlockScheduleButton';
import { formatBlockPeriod } from './clinic-labels';

const Column = DataTable.Col<Schemas['ScheduleBlockSummary']>;

export function ScheduleBlockList(): ReactElement {
  return (
    <ListPage
      title="Bloqueios"
      description="Períodos em que um profissional não atende."
      actions={<BlockScheduleButton day={getUnionToday()} />}
      empty={{
        icon: CalendarOff,
        title: 'Nenhum bloqueio',
        description: 'Use "Bloquear agenda" para férias, licenças e faltas.',
      }}
    >
      <DataTable rowClick="show">
        <Column
          label="Profissional"
          render={block => (
            <TitleCell
              title={block.professionalName}
              caption={block.reason}
              to={`/schedule-blocks/${block.id}/show`}
            />
          )}
        />
        <Column label="Período" render={formatBlockPeriod} />
      </DataTable>
    </ListPage>
  );
}
