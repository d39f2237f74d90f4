import { CalendarSearch } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable, SelectInput } from 'react-admin';
import type { Schemas } from '../../api/client';
import { StatusChip } from '../../components/feedback/StatusChip';
import { TitleCell } from '../../components/fields/TitleCell';
import { createChoices } from '../../components/inputs/choices';
import { DayInput } from '../../components/inputs/date-inputs';
import { MemberPicker } from '../../components/inputs/MemberPicker';
import { ListPage } from '../../components/pages/ListPage';
import { formatDateTime, getUnionDay } from '../../utils/dates';
import { AppointmentActions } from './AppointmentActions';
import { APPOINTMENT_CHIPS } from './clinic-labels';
import { PatientCell } from './PatientCell';
import { getAgendaPath } from './use-agenda-filter';

const Column = DataTable.Col<Schemas['StaffAppointment']>;

export function AppointmentList(): ReactElement {
  return (
    <ListPage
      title="Consultas"
      description="Procure as consultas de um sócio e de seus dependentes."
      filters={
        <>
          <MemberPicker />
          <DayInput source="day" label="Dia" />
          <SelectInput
            source="status"
            label="Situação"
            emptyText="Todas"
            choices={createChoices(APPOINTMENT_CHIPS)}
          />
        </>
      }
      empty={{
        icon: CalendarSearch,
        title: 'Nenhuma consulta ainda',
        description: 'Os sócios marcam pelo aplicativo; você, pela agenda.',
      }}
    >
      <DataTable rowClick={false}>
        <Column
          label="Horário"
          render={({ startsAt, professionalName }) => (
            <TitleCell
              title={formatDateTime(startsAt)}
              caption={professionalName}
              to={getAgendaPath({ day: getUnionDay(startsAt) })}
            />
          )}
        />
        <Column
          label="Paciente"
          render={item => <PatientCell appointment={item} />}
        />
        <Column
          label="Situação"
          render={({ status }) => <StatusChip {...APPOINTMENT_CHIPS[status]} />}
        />
        <Column
          label="Ações"
          align="right"
          render={item => <AppointmentActions appointment={item} />}
        />
      </DataTable>
    </ListPage>
  );
}
