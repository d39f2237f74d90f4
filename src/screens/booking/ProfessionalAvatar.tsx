import React from 'react';

import { Avatar } from '../../components';
import { useApiUrl } from '../../hooks';
import type { BookableProfessionalRead } from '../../services/api';

interface ProfessionalAvatarProps {
  professional: BookableProfessionalRead;
  size: number;
}

function ProfessionalAvatar({
  professional: { name, photoUrl },
  size,
}: ProfessionalAvatarProps): React.JSX.Element {
  const resolveUrl = useApiUrl();

  return (
    <Avatar name={name} uri={photoUrl && resolveUrl(photoUrl)} size={size} />
  );
}

export default ProfessionalAvatar;
