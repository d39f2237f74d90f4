import React from 'react';

import type { UnionLocation } from '../../services/api';
import { formatAddress } from '../../utils';
import ContactDetails from './ContactDetails';

interface LocationDetailsProps {
  location: UnionLocation;
}

function LocationDetails({
  location,
}: LocationDetailsProps): React.JSX.Element {
  const { address, hours, phone, lat, lng } = location;

  return (
    <ContactDetails
      address={formatAddress(address)}
      hours={hours}
      phone={phone}
      coordinates={{ lat, lng }}
    />
  );
}

export default LocationDetails;
