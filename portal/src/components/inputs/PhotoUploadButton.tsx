import type { ReactElement } from 'react';
import { useRefresh } from 'react-admin';
import { IMAGE_TYPES, UploadButton } from './UploadButton';

interface PhotoUploadButtonProps {
  photoUrl: string | null | undefined;
  size?: 'small';
  onUpload: (file: File) => Promise<unknown>;
}

/** Adds or replaces a person's photo, then refetches the page's data. */
export function PhotoUploadButton({
  photoUrl,
  size,
  onUpload,
}: PhotoUploadButtonProps): ReactElement {
  const refresh = useRefresh();
  return (
    <UploadButton
      label={photoUrl ? 'Trocar foto' : 'Enviar foto'}
      size={size}
      accept={IMAGE_TYPES}
      onUpload={file => onUpload(file).then(refresh)}
    />
  );
}
