import type { StaticScreenProps } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { PdfViewer } from '../../components';
import { useLazyGetFeeQuery } from '../../services/api';

type SlipPdfScreenProps = StaticScreenProps<{
  feeId: string;
  referenceMonth: string;
}>;

function SlipPdfScreen({ route }: SlipPdfScreenProps): React.JSX.Element {
  const { t } = useTranslation();
  const [getFee] = useLazyGetFeeQuery();
  const { feeId, referenceMonth } = route.params;

  return (
    <PdfViewer
      title={t('slip.title')}
      fileName={`boleto-${referenceMonth}.pdf`}
      loadUrl={async () => (await getFee({ feeId }).unwrap()).slipPdfUrl}
    />
  );
}

export default SlipPdfScreen;
