import React from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useStackNavigation } from '../../hooks';
import { isRefusal, readApiError, translateError } from '../../services/api';

function BookingErrorBanner({ error }: { error: unknown }): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const apiError = readApiError(error);
  const listAction = {
    label: t('booking.viewAppointments'),
    onPress: () => navigation.popTo('Appointments'),
  };

  // Without a response the booking may exist, and choosing another time would add a second.
  return isRefusal(apiError) ? (
    <Banner
      tone="danger"
      message={translateError(error)}
      action={
        apiError.code === 'appointment_limit_reached' ? listAction : undefined
      }
    />
  ) : (
    <Banner
      tone="danger"
      title={t('booking.unconfirmedTitle')}
      message={t('booking.unconfirmedMessage')}
    />
  );
}

export default BookingErrorBanner;
