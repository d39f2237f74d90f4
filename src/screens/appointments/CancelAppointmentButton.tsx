import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ApiErrorBanner,
  ConfirmDialog,
  showToast,
  UnionContactButtons,
  WriteButton,
} from '../../components';
import {
  readApiError,
  useCancelAppointmentMutation,
  type AppointmentDetailRead,
} from '../../services/api';
import { isTooLateToCancel } from '../../services/appointments/appointment-state';
import { formatDate, formatTime } from '../../utils';

interface CancelAppointmentButtonProps {
  appointment: AppointmentDetailRead;
  label: string;
  compact?: boolean;
}

function CancelAppointmentButton({
  appointment,
  ...buttonProps
}: CancelAppointmentButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [cancelAppointment, { error, isLoading, reset }] =
    useCancelAppointmentMutation();
  const isTooLate =
    isTooLateToCancel(appointment) ||
    (error !== undefined &&
      readApiError(error).code === 'cancellation_too_late');

  function openDialog(): void {
    reset();
    setIsOpen(true);
  }

  async function confirmCancellation(): Promise<void> {
    const result = await cancelAppointment({ appointmentId: appointment.id });
    if (!result.error) {
      setIsOpen(false);
      showToast(t('appointments.cancellation.done'));
    }
  }

  return (
    <>
      <WriteButton variant="outline" onPress={openDialog} {...buttonProps} />
      {/* One dialog for both cases: iOS cannot open a modal while another closes. */}
      {isTooLate ? (
        <ConfirmDialog
          visible={isOpen}
          tone="warning"
          icon={Clock}
          title={t('errors.cancellation_too_late')}
          message={t('appointments.cancellation.tooLate')}
          cancelLabel={t('common.close')}
          onCancel={() => setIsOpen(false)}
        >
          <UnionContactButtons />
        </ConfirmDialog>
      ) : (
        <ConfirmDialog
          visible={isOpen}
          tone="danger"
          icon={CalendarX}
          title={t('appointments.cancellation.title')}
          message={t('appointments.cancellation.message', {
            date: formatDate(appointment.startsAt, 'DD/MM'),
            time: formatTime(appointment.startsAt),
          })}
          confirmLabel={t('appointments.cancellation.confirm')}
          cancelLabel={t('appointments.cancellation.keep')}
          pending={isLoading}
          onConfirm={confirmCancellation}
          onCancel={() => setIsOpen(false)}
        >
          <ApiErrorBanner error={error} />
        </ConfirmDialog>
      )}
    </>
  );
}

export default CancelAppointmentButton;
