import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/client';
import { DeleteRecordButton } from '../../components/actions/DeleteRecordButton';
import { PrintButton } from '../../components/actions/PrintButton';
import { PageHeader } from '../../components/pages/PageHeader';
import { PrintSheet } from '../../components/pages/PrintSheet';
import { RecordView } from '../../components/pages/RecordView';
import { SectionCard } from '../../components/pages/SectionCard';
import { AppointmentTable } from './AppointmentTable';
import { formatBlockPeriod } from './clinic-labels';

type BlockDetail = Schemas['ScheduleBlockDetail'];

function BlockContent({ block }: { block: BlockDetail }): ReactElement {
  const appointments = block.cancelledAppointments;
  const table = <AppointmentTable appointments={appointments} />;
  return (
    <>
      <PageHeader
        title={`Bloqueio de ${block.professionalName}`}
        description={`${formatBlockPeriod(block)} · ${block.reason}`}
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
        description={
          appointments.length > 0
            ? 'Os sócios foram avisados no aplicativo. Ligue para quem tem consulta próxima.'
            : undefined
        }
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
    <RecordView<BlockDetail>>
      {block => <BlockContent block={block} />}
    </RecordView>
  );
}
