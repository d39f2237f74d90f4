import React from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, PillButton, UnionContactButtons } from '../../components';
import { useStackNavigation } from '../../hooks';
import type { SlipVerdict, SlipVerification } from '../../services/api';
import type { Tone } from '../../themes';
import { formatDate } from '../../utils';

const VERDICT_TONES: Record<SlipVerdict, Tone> = {
  payable: 'success',
  paid: 'info',
  inactive: 'warning',
  not_issued: 'danger',
  invalid: 'warning',
};

interface SlipVerdictViewProps {
  verification: SlipVerification;
}

function SlipVerdictView({
  verification: { verdict, feeId, referenceMonth },
}: SlipVerdictViewProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const month =
    referenceMonth && formatDate(referenceMonth, t('common.monthPattern'));

  return (
    <>
      <Banner
        tone={VERDICT_TONES[verdict]}
        title={t(`slipCheck.verdicts.${verdict}.title`)}
        message={t(`slipCheck.verdicts.${verdict}.message`, { month })}
      />
      {feeId ? (
        <PillButton
          variant="outline"
          label={t('slipCheck.openFee')}
          onPress={() => navigation.navigate('PaymentSlip', { feeId })}
        />
      ) : null}
      {verdict === 'not_issued' && <UnionContactButtons />}
    </>
  );
}

export default SlipVerdictView;
