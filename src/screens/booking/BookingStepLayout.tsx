import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  OfflineBanner,
  ScreenLayout,
  StepProgress,
  ThemedText,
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
      <StepProgress
        step={BOOKING_STEPS.indexOf(step) + 1}
        stepCount={BOOKING_STEPS.length}
      />
      <ThemedText variant="title" role="heading">
        {t(`booking.steps.${step}`)}
      </ThemedText>
      <OfflineBanner message={t('appointments.offline')} />
      {children}
    </ScreenLayout>
  );
}

export default BookingStepLayout;
