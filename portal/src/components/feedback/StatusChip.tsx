import { Chip } from '@mui/material';
import type { ReactElement } from 'react';
import { getToneColors, type Tone } from './tones';

export interface StatusChipProps {
  label: string;
  tone: Tone;
}

export function StatusChip({ label, tone }: StatusChipProps): ReactElement {
  return (
    <Chip
      component="span"
      size="small"
      label={label}
      sx={getToneColors(tone)}
    />
  );
}
