import React from 'react';
import { useTranslation } from 'react-i18next';

import { OptionRow, QueryView } from '../../components';
import type { BookableProfessionalRead } from '../../services/api';
import { appointmentsApi } from '../../services/appointments/appointments-api';
import BookingStepLayout from './BookingStepLayout';
import ChosenProfessional from './ChosenProfessional';
import NoSlotsView from './NoSlotsView';
import type { BookingFlow } from './use-booking-flow';

interface ProcedureStepProps {
  flow: BookingFlow;
  professional: BookableProfessionalRead;
}

function ProcedureStep({
  flow,
  professional,
}: ProcedureStepProps): React.JSX.Element {
  const { t } = useTranslation();
  const query = appointmentsApi.useListProceduresQuery({
    professionalId: professional.id,
  });

  return (
    <BookingStepLayout step="procedure">
      <ChosenProfessional
        professional={professional}
        subtitle={professional.practiceArea ?? undefined}
        onChange={() => flow.goToStep('professional')}
      />
      <QueryView
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={<NoSlotsView />}
      >
        {({ items }) =>
          items.map(procedure => (
            <OptionRow
              key={procedure.id}
              title={procedure.name}
              subtitle={t('booking.duration', {
                minutes: procedure.durationMin,
              })}
              selected={procedure.id === flow.draft.procedure?.id}
              onPress={() => flow.completeStep({ procedure })}
            />
          ))
        }
      </QueryView>
    </BookingStepLayout>
  );
}

export default ProcedureStep;
