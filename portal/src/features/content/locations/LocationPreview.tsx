import { Stack, Typography } from '@mui/material';
import { Clock, MapPin, Phone } from 'lucide-react';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import type { Schemas } from '../../../api/client';
import { IconDisc } from '../../../components/feedback/IconDisc';
import { formatAddress, formatPhone } from '../../../utils/formats';

export function LocationPreview(): ReactElement {
  const location =
    useFormContext<Partial<Schemas['StaffLocation']>>().getValues();
  const rows = [
    { icon: MapPin, text: formatAddress(location.address ?? {}) },
    { icon: Clock, text: location.hours },
    { icon: Phone, text: formatPhone(location.phone ?? '') },
  ];
  return (
    <Stack gap={2}>
      <Typography variant="h2">{location.name}</Typography>
      {rows.map(({ icon, text }, index) => (
        <Stack key={index} direction="row" alignItems="center" gap={1.5}>
          <IconDisc icon={icon} />
          <Typography>{text}</Typography>
        </Stack>
      ))}
    </Stack>
  );
}
