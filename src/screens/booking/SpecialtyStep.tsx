import Smile from 'lucide-react-native/icons/smile';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc, OptionRow } from '../../components';
import BookingStepLayout from './BookingStepLayout';
import type { BookingFlow } from './use-booking-flow';

const SPECIALTIES = [
  { specialty: 'medical', icon: Stethoscope, tone: 'info' },
  { specialty: 'dental', icon: Smile, tone: 'success' },
] as const;

interface SpecialtyStepProps {
  flow: BookingFlow;
}

function SpecialtyStep({ flow }: SpecialtyStepProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <BookingStepLayout step="specialty">
      {SPECIALTIES.map(({ specialty, icon, tone }) => (
        <OptionRow
          key={specialty}
          title={t(`booking.specialties.${specialty}.title`)}
          subtitle={t(`booking.specialties.${specialty}.subtitle`)}
          leading={<IconDisc icon={icon} tone={tone} size={52} />}
          selected={specialty === flow.draft.specialty}
          onPress={() => flow.completeStep({ specialty })}
        />
      ))}
    </BookingStepLayout>
  );
}

export default SpecialtyStep;
