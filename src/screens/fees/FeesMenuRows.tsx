import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components';
import { useIsSignedIn, useStackNavigation } from '../../hooks';
import { useGetFeeSummaryQuery } from '../../services/api';

function FeesMenuRows(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { currentData } = useGetFeeSummaryQuery(undefined, {
    skip: !useIsSignedIn(),
  });
  const count = currentData?.overdueCount ?? 0;
  const label = t('fees.overdueCount', { count });

  return (
    <>
      <MenuRow
        icon={ReceiptText}
        title={t('fees.title')}
        badge={count > 0 ? { label, tone: 'danger' } : undefined}
        onPress={() => navigation.navigate('Fees')}
      />
      <MenuRow
        icon={ScrollText}
        title={t('statement.title')}
        onPress={() => navigation.navigate('Statement')}
      />
    </>
  );
}

export default FeesMenuRows;
