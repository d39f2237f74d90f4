import React from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, SectionHeading } from '../../components';
import { useUnionDay } from '../../hooks';
import type { ListFeesApiResponse } from '../../services/api';
import { isUnpaid } from '../../services/fees/fee-state';
import EarlierUnpaidFees from './EarlierUnpaidFees';
import FeeCard from './FeeCard';

/** A year's fees. The newest year also lists what earlier years left unpaid. */
function YearFees({
  items,
  outstanding,
  year,
  years: [newestYear, ...earlierYears],
}: ListFeesApiResponse): React.JSX.Element {
  const { t } = useTranslation();
  const today = useUnionDay();
  const count = outstanding.feeCount - items.filter(isUnpaid).length;

  return (
    <>
      {count > 0 && (
        <Banner
          tone="warning"
          message={t('fees.unpaidInOtherYears', { count })}
        />
      )}
      {count > 0 && year === newestYear && (
        <>
          <EarlierUnpaidFees
            years={earlierYears}
            feeCount={count}
            today={today}
          />
          <SectionHeading title={t('fees.yearTitle', { year })} />
        </>
      )}
      {items.map(fee => (
        <FeeCard key={fee.id} fee={fee} today={today} />
      ))}
    </>
  );
}

export default YearFees;
