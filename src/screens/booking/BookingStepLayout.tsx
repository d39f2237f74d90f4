import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  OfflineBanner,
  ScreenLayout,
  StepHeading,
  TopBar,
} from '../../components';
import {
  BOOKING_STEPS,
  type BookingStep,
} from '../../services/appointments/booking-draft';

interface BookingStepLayoutProps {
  step: BookingStep;
  footer?: React.ReactNode;
  children: React.ReactNode;
}

function BookingStepLayout({
  step,
  footer,
  children,
}: BookingStepLayoutProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <ScreenLayout
      header={<TopBar title={t('booking.title')} />}
      footer={footer}
    >
      <StepHeading
        steps={BOOKING_STEPS}
        step={step}
        title={t(`booking.steps.${step}`)}
      />
      <OfflineBanner message={t('appointments.offline')} />
      {children}
    </ScreenLayout>
  );
}

export default BookingStepLayout;
