import React from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, OptionRow, QueryView } from '../../components';
import type { BookableProfessionalRead, Specialty } from '../../services/api';
import { appointmentsApi } from '../../services/appointments/appointments-api';
import { formatDate } from '../../utils';
import BookingStepLayout from './BookingStepLayout';
import NoSlotsView from './NoSlotsView';
import type { BookingFlow } from './use-booking-flow';

interface ProfessionalStepProps {
  flow: BookingFlow;
  specialty: Specialty;
}

function ProfessionalStep({
  flow,
  specialty,
}: ProfessionalStepProps): React.JSX.Element {
  const { t } = useTranslation();
  const query = appointmentsApi.useListProfessionalsQuery({ specialty });

  function describeProfessional({
    practiceArea,
    nextFreeAt,
  }: BookableProfessionalRead): string {
    const availability = nextFreeAt
      ? t('booking.nextFree', {
          time: formatDate(nextFreeAt, 'ddd, DD/MM, HH:mm'),
        })
      : t('booking.noSlots');
    return practiceArea ? `${practiceArea}\n${availability}` : availability;
  }

  return (
    <BookingStepLayout step="professional">
      <QueryView
        query={query}
        isEmpty={({ items }) => !items.some(item => item.nextFreeAt)}
        empty={<NoSlotsView />}
      >
        {({ items }) =>
          items.map(professional => (
            <OptionRow
              key={professional.id}
              title={professional.name}
              subtitle={describeProfessional(professional)}
              leading={
                <Avatar
                  name={professional.name}
                  uri={professional.photoUrl}
                  size={52}
                />
              }
              disabled={!professional.nextFreeAt}
              selected={professional.id === flow.draft.professional?.id}
              onPress={() => flow.completeStep({ professional })}
            />
          ))
        }
      </QueryView>
    </BookingStepLayout>
  );
}

export default ProfessionalStep;
