import type { StaticScreenProps } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  DetailSkeleton,
  OfflineBanner,
  QueryView,
  ScreenLayout,
  TopBar,
} from '../../components';
import { usePullToRefresh } from '../../hooks';
import { useGetFeeQuery } from '../../services/api';
import FeeDetails from './FeeDetails';

function PaymentSlipScreen({
  route,
}: StaticScreenProps<{ feeId: string }>): React.JSX.Element {
  const { t } = useTranslation();
  const query = useGetFeeQuery(route.params);
  const pullToRefresh = usePullToRefresh(query);
  const hasSlip = query.currentData?.slipState !== 'none';

  return (
    <ScreenLayout
      header={<TopBar title={t(hasSlip ? 'slip.title' : 'slip.feeTitle')} />}
      {...pullToRefresh}
    >
      {query.currentData && (
        <OfflineBanner message={hasSlip ? t('slip.offline') : undefined} />
      )}
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {fee => <FeeDetails fee={fee} />}
      </QueryView>
    </ScreenLayout>
  );
}

export default PaymentSlipScreen;
