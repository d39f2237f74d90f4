import { Avatar } from '@mui/material';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { getToneColors, type Tone } from './tones';

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function IconDisc({
  icon: Icon,
  tone = 'success',
}: IconDiscProps): ReactElement {
  return (
    <Avatar sx={{ width: 48, height: 48, ...getToneColors(tone) }}>
      <Icon size={22} />
    </Avatar>
  );
}
