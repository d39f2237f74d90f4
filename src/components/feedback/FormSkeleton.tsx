import React from 'react';

import { radius, sizes } from '../../themes';
import LoadingRegion from './LoadingRegion';
import Skeleton from './Skeleton';

const FIELD_COUNT = 6;

function FormSkeleton(): React.JSX.Element {
  return (
    <LoadingRegion>
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <React.Fragment key={index}>
          <Skeleton height={14} width="30%" />
          <Skeleton height={sizes.input} borderRadius={radius.input} />
        </React.Fragment>
      ))}
    </LoadingRegion>
  );
}

export default FormSkeleton;
