import { Typography } from '@mui/material';
import { CalendarOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable, ShowBase } from 'react-admin';
import type { Schemas } from '../../api/client';
import { DeleteRecordButton } from '../../components/actions/DeleteRecordButton';
import { PrintButton } from '../../components/actions/PrintButton';
import { QueryView } from '../../components/feedback/QueryView';
import { TitleCell } from '../../components/fields/TitleCell';
import { ListPage } from '../../components/pages/ListPage';
import { PageHeader } from '../../components/pages/PageHeader';
import { PrintSheet } from '../../components/pages/PrintSheet';
import { SectionCard } from '../../components/pages/SectionCard';
import { formatDateTime, getUnionToday } from '../../utils/dates';
import { AppointmentTable } from './AppointmentTable';
import { BlockScheduleButton } from './BlockScheduleButton';

type BlockDetail = Schemas['ScheduleBlockDetail'];

const Column = DataTable.Col<Schemas['ScheduleBlockSummary']>;

function formatRange(block: Schemas['ScheduleBlockSummary']): string {
  return `${formatDateTime(block.startsAt)} a ${formatDateTime(block.endsAt)}`;
}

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
        <Column label="Período" render={formatRange} />
      </DataTable>
    </ListPage>
  );
}

function BlockContent({ block }: { block: BlockDetail }): ReactElement {
  const appointments = block.cancelledAppointments;
  const table = <AppointmentTable appointments={appointments} />;
  return (
    <>
      <PageHeader
        title={`Bloqueio de ${block.professionalName}`}
        description={`${formatRange(block)} · ${block.reason}`}
        backTo="/schedule-blocks"
        actions={
          <DeleteRecordButton
            title="Excluir este bloqueio?"
            description="Os horários voltam a ficar livres. As consultas canceladas não voltam."
          />
        }
      />
      <SectionCard
        title="Consultas canceladas"
        description="Os sócios foram avisados no aplicativo. Ligue para quem tem consulta próxima."
        actions={appointments.length > 0 && <PrintButton />}
      >
        {appointments.length > 0 ? (
          table
        ) : (
          <Typography>Não havia consulta marcada neste período.</Typography>
        )}
      </SectionCard>
      <PrintSheet title={`Consultas canceladas de ${block.professionalName}`}>
        {table}
      </PrintSheet>
    </>
  );
}

export function ScheduleBlockRecord(): ReactElement {
  return (
    <ShowBase<BlockDetail>
      redirectOnError={false}
      render={({ record, error, refetch }) => (
        <QueryView query={{ data: record, error, refetch }}>
          {block => <BlockContent block={block} />}
        </QueryView>
      )}
    />
  );
}
