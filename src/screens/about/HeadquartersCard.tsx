import React from 'react';

import { SurfaceCard } from '../../components';
import { useListLocationsQuery } from '../../services/api';
import LocationDetails from '../locations/LocationDetails';

function HeadquartersCard(): React.ReactNode {
  const headquarters = useListLocationsQuery().currentData?.items.find(
    ({ kind }) => kind === 'headquarters',
  );

  return (
    headquarters && (
      <SurfaceCard outlined>
        <LocationDetails location={headquarters} />
      </SurfaceCard>
    )
  );
}

export default HeadquartersCard;
