import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import type { Schemas } from '../../../api/client';
import { getToneColors } from '../../../components/feedback/tones';
import { formatPhone } from '../../../utils/formats';
import { Thumbnail } from '../images/Thumbnail';

export function BenefitPreview(): ReactElement {
  const benefit = useFormContext<Schemas['StaffBenefit']>().getValues();
  const details = {
    Condições: benefit.conditions,
    Endereço: benefit.address,
    Telefone: benefit.phone && formatPhone(benefit.phone),
  };
  return (
    <Stack gap={2} whiteSpace="pre-line">
      <Stack direction="row" alignItems="center" gap={2}>
        <Thumbnail image={benefit.logo} width={72} height={72} />
        <Typography variant="h2">{benefit.partnerName}</Typography>
      </Stack>
      <Typography
        variant="h3"
        p={2}
        borderRadius="16px"
        sx={getToneColors('success')}
      >
        {benefit.discount}
      </Typography>
      <Typography>{benefit.description}</Typography>
      {Object.entries(details)
        .filter(([, text]) => text)
        .map(([label, text]) => (
          <Box key={label}>
            <Typography fontWeight={700}>{label}</Typography>
            <Typography color="textSecondary">{text}</Typography>
          </Box>
        ))}
    </Stack>
  );
}
