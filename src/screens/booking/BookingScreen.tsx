import React from 'react';

import { useMemberCard } from '../../hooks';
import InactiveMemberNotice from './InactiveMemberNotice';
import PatientStep from './PatientStep';
import ProcedureStep from './ProcedureStep';
import ProfessionalStep from './ProfessionalStep';
import ReviewStep from './ReviewStep';
import ScheduleStep from './ScheduleStep';
import SpecialtyStep from './SpecialtyStep';
import { useBookingFlow } from './use-booking-flow';

/** Shows the current step, or an earlier one whose choice is missing. */
function BookingScreen(): React.JSX.Element {
  const flow = useBookingFlow();
  const status = useMemberCard()?.member.status ?? 'active';
  const { specialty, professional, procedure, slot, patient } = flow.draft;

  if (status !== 'active' && flow.step === 'specialty') {
    return <InactiveMemberNotice />;
  }
  if (flow.step === 'specialty' || !specialty) {
    return <SpecialtyStep flow={flow} />;
  }
  if (flow.step === 'professional' || !professional) {
    return <ProfessionalStep flow={flow} specialty={specialty} />;
  }
  if (flow.step === 'procedure' || !procedure) {
    return <ProcedureStep flow={flow} professional={professional} />;
  }
  const choices = { professional, procedure };
  if (flow.step === 'schedule' || !slot) {
    return <ScheduleStep flow={flow} {...choices} />;
  }
  if (flow.step === 'patient' || !patient) {
    return <PatientStep flow={flow} />;
  }
  return <ReviewStep flow={flow} {...choices} slot={slot} patient={patient} />;
}

export default BookingScreen;
