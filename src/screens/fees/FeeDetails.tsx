import React from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, DetailRows } from '../../components';
import { useUnionDay } from '../../hooks';
import type { MemberFeeDetail } from '../../services/api';
import { describeBank } from '../../services/fees/banks';
import { getSlipState } from '../../services/fees/fee-state';
import { formatDate } from '../../utils';
import FeeHeading from './FeeHeading';
import SlipActions from './SlipActions';
import SlipRequest from './SlipRequest';

interface FeeDetailsProps {
  fee: MemberFeeDetail;
}

function FeeDetails({ fee }: FeeDetailsProps): React.JSX.Element {
  const { t } = useTranslation();
  const today = useUnionDay();
  const slipState = getSlipState(fee, today);
  const line = slipState === 'payable' ? fee.slipDigitalLine : null;
  const isPayroll = fee.paymentMethod === 'payroll';
  const slipDueDate =
    line && fee.slipDueDate !== fee.dueDate ? fee.slipDueDate : null;

  return (
    <>
      <FeeHeading fee={fee} today={today} />
      <DetailRows
        rows={[
          { label: t('slip.dueDate'), value: formatDate(fee.dueDate) },
          {
            label: t('slip.slipDueDate'),
            value: slipDueDate && formatDate(slipDueDate),
          },
          {
            label: t('slip.paidAt'),
            value: fee.paidAt && formatDate(fee.paidAt),
          },
          { label: t('slip.beneficiary'), value: fee.beneficiaryName },
          { label: t('slip.bank'), value: line && describeBank(line) },
          {
            label: t('slip.employer'),
            value: isPayroll ? fee.employerName : null,
          },
        ]}
      />
      {isPayroll && fee.status !== 'cancelled' && (
        <Banner
          tone={fee.status === 'paid' ? 'success' : 'info'}
          title={t('slip.payroll')}
          message={t(
            fee.status === 'paid' ? 'slip.passedOn' : 'slip.notPassedOn',
          )}
        />
      )}
      {slipState !== 'none' && slipState !== 'payable' && (
        <Banner
          tone="warning"
          title={t(`slip.states.${slipState}.title`)}
          message={t(`slip.states.${slipState}.message`)}
        />
      )}
      {slipState === 'unavailable' && <SlipRequest feeId={fee.id} />}
      {(line !== null || fee.pixPayload !== null) && (
        <SlipActions fee={fee} digitalLine={line} />
      )}
    </>
  );
}

export default FeeDetails;
