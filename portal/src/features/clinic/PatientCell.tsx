import type { ReactElement } from 'react';
import type { Schemas } from '../../api/client';
import { TitleCell } from '../../components/fields/TitleCell';
import { formatPhone } from '../../utils/formats';

interface PatientCellProps {
  appointment: Schemas['StaffAppointment'];
}

export function PatientCell({ appointment }: PatientCellProps): ReactElement {
  const { patientDependentId, memberName, memberPhone } = appointment;
  const details = [
    appointment.procedureName,
    patientDependentId && `dependente de ${memberName}`,
    memberPhone ? formatPhone(memberPhone) : 'sem telefone',
  ];
  return (
    <TitleCell
      title={appointment.patientName}
      caption={details.filter(Boolean).join(' · ')}
    />
  );
}
