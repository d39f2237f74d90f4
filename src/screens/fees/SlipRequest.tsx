import React from 'react';
import { useTranslation } from 'react-i18next';

import { ApiErrorBanner, WriteButton } from '../../components';
import { useRequestSlipMutation } from '../../services/api';

interface SlipRequestProps {
  feeId: string;
}

function SlipRequest({ feeId }: SlipRequestProps): React.JSX.Element {
  const { t } = useTranslation();
  const [requestSlip, { error, isLoading }] = useRequestSlipMutation();

  return (
    <>
      <ApiErrorBanner error={error} />
      <WriteButton
        label={t('slip.request')}
        pending={isLoading}
        onPress={() => requestSlip({ feeId })}
      />
    </>
  );
}

export default SlipRequest;
