import React from 'react';

import { useListFeesQuery } from '../../services/api';
import { isUnpaid } from '../../services/fees/fee-state';
import FeeCard from './FeeCard';

interface EarlierUnpaidFeesProps {
  /** Newest first. */
  years: number[];
  feeCount: number;
  today: string;
}

/** Loads one of `years` after another, until it has shown `feeCount` unpaid fees. */
function EarlierUnpaidFees({
  years: [year, ...earlierYears],
  feeCount,
  today,
}: EarlierUnpaidFeesProps): React.JSX.Element | null {
  const { currentData } = useListFeesQuery(
    { year },
    { skip: year === undefined || feeCount <= 0 },
  );
  if (!currentData) {
    return null;
  }
  const fees = currentData.items.filter(isUnpaid);

  return (
    <>
      {fees.map(fee => (
        <FeeCard key={fee.id} fee={fee} today={today} />
      ))}
      <EarlierUnpaidFees
        years={earlierYears}
        feeCount={feeCount - fees.length}
        today={today}
      />
    </>
  );
}

export default EarlierUnpaidFees;
