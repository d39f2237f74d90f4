import { Avatar } from '@mui/material';
import type { ReactElement } from 'react';
import { getToneColors } from '../feedback/tones';

interface PersonAvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const [first = '', ...others] = name.trim().split(/\s+/);
  return (first.charAt(0) + (others.at(-1)?.charAt(0) ?? '')).toUpperCase();
}

/** A photo or initials. It is decorative, so show the name beside it. */
export function PersonAvatar({
  name,
  photoUrl,
  size = 36,
}: PersonAvatarProps): ReactElement {
  return (
    <Avatar
      aria-hidden
      alt=""
      src={photoUrl ?? undefined}
      sx={{
        width: size,
        height: size,
        fontSize: size * 0.36,
        fontWeight: 700,
        ...getToneColors('success'),
      }}
    >
      {getInitials(name)}
    </Avatar>
  );
}
