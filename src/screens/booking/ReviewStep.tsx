import React from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, showToast, WriteButton } from '../../components';
import { useStackNavigation } from '../../hooks';
import {
  readApiError,
  translateError,
  useCreateAppointmentMutation,
} from '../../services/api';
import { isWithinCancellationNotice } from '../../services/appointments/appointment-state';
import type { BookingChoices } from '../../services/appointments/booking-draft';
import AppointmentSummary from '../appointments/AppointmentSummary';
import BookingErrorBanner from './BookingErrorBanner';
import BookingStepLayout from './BookingStepLayout';
import type { BookingFlow } from './use-booking-flow';

/** The refusals that another time resolves. */
const SLOT_ERROR_CODES = [
  'slot_taken',
  'slot_unavailable',
  'slot_too_soon',
  'slot_too_short',
  'procedure_not_offered',
  'appointment_overlap',
];

interface ReviewStepProps extends Omit<BookingChoices, 'specialty' | 'day'> {
  flow: BookingFlow;
}

function ReviewStep({
  flow,
  professional,
  procedure,
  slot,
  patient,
}: ReviewStepProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [createAppointment, { error, isLoading }] =
    useCreateAppointmentMutation();

  async function confirmBooking(): Promise<void> {
    const result = await createAppointment({
      bookingInput: {
        slotId: slot.id,
        procedureId: procedure.id,
        patientDependentId: patient.dependentId,
      },
    });
    if (result.data) {
      if (navigation.isFocused()) {
        navigation.replace('BookingSuccess', { appointment: result.data });
      } else {
        showToast(t('booking.successTitle'));
      }
    } else if (SLOT_ERROR_CODES.includes(readApiError(result.error).code)) {
      showToast(translateError(result.error), 'danger');
      flow.changeDraft({ slot: undefined });
      flow.goToStep('schedule');
    }
  }

  return (
    <BookingStepLayout
      step="review"
      footer={
        <WriteButton
          label={t('booking.confirm')}
          pending={isLoading}
          onPress={confirmBooking}
        />
      }
    >
      {error !== undefined && <BookingErrorBanner error={error} />}
      <AppointmentSummary
        startsAt={slot.startsAt}
        procedureName={procedure.name}
        professionalName={professional.name}
        professionalPhotoUrl={professional.photoUrl}
        patientName={patient.name}
      />
      {isWithinCancellationNotice(slot.startsAt) ? (
        <Banner
          tone="warning"
          message={t('appointments.cancellation.tooLate')}
        />
      ) : (
        <Banner tone="info" message={t('booking.cancellationRule')} />
      )}
    </BookingStepLayout>
  );
}

export default ReviewStep;
