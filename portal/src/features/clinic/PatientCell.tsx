import type { ReactElement } from 'react';
import type { Schemas } from '../../api/client';
import { TitleCell } from '../../components/fields/TitleCell';
import { formatPhone } from '../../utils/formats';

interface PatientCellProps {
  appointment: Schemas['StaffAppointment'];
}

export function PatientCell({ appointment }: PatientCellProps): ReactElement {
  const { patientDependentId, memberName, memberPhone } = appointment;
  const phone = memberPhone ? formatPhone(memberPhone) : 'sem telefone';
  const details = [
    appointment.procedureName,
    patientDependentId && `dependente de ${memberName}`,
  ];
  return (
    <TitleCell
      title={appointment.patientName}
      caption={
        <>
          {details.filter(Boolean).join(' · ')} ·{' '}
          <span style={{ whiteSpace: 'nowrap' }}>{phone}</span>
        </>
      }
    />
  );
}
