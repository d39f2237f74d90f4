import React from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, OptionRow, QueryView } from '../../components';
import { useMemberCard } from '../../hooks';
import { useListDependentsQuery } from '../../services/api';
import type { Patient } from '../../services/appointments/booking-draft';
import AddDependentButton from '../dependents/AddDependentButton';
import BookingStepLayout from './BookingStepLayout';
import type { BookingFlow } from './use-booking-flow';

interface PatientStepProps {
  flow: BookingFlow;
}

function PatientStep({ flow }: PatientStepProps): React.JSX.Element {
  const { t } = useTranslation();
  const member = useMemberCard()?.member;
  const query = useListDependentsQuery();

  function renderPatient(
    patient: Patient,
    subtitle: string,
    photoUri?: string | null,
  ): React.JSX.Element {
    return (
      <OptionRow
        key={patient.dependentId}
        title={patient.name}
        subtitle={subtitle}
        leading={<Avatar name={patient.name} uri={photoUri} size={52} />}
        selected={patient.dependentId === flow.draft.patient?.dependentId}
        onPress={() => flow.completeStep({ patient })}
      />
    );
  }

  return (
    <BookingStepLayout step="patient">
      {renderPatient(
        { dependentId: null, name: member?.name ?? t('booking.self') },
        t('booking.self'),
        member?.photoUrl,
      )}
      <QueryView query={query}>
        {({ items }) =>
          items.map(({ id, name, kinship, photoUrl }) =>
            renderPatient(
              { dependentId: id, name },
              t(`dependents.kinships.${kinship}`),
              photoUrl,
            ),
          )
        }
      </QueryView>
      <AddDependentButton compact variant="outline" />
    </BookingStepLayout>
  );
}

export default PatientStep;
