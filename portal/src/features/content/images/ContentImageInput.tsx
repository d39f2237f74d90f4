import { Box } from '@mui/material';
import type { ReactElement } from 'react';
import type { InputProps } from 'react-admin';
import { ImageUploadInput } from '../../../components/inputs/ImageUploadInput';
import { uploadFile } from './upload-file';

const PURPOSE_OPTIONS = {
  picture: {
    aspectRatio: 16 / 9,
    helperText: 'Prefira uma foto deitada. O tamanho é ajustado sozinho.',
  },
  logo: {
    aspectRatio: 1,
    helperText: 'O logotipo aparece inteiro, dentro de um quadrado.',
  },
  portrait: {
    aspectRatio: 1,
    helperText: 'Use uma foto com o rosto no centro.',
  },
  panorama: {
    aspectRatio: 16 / 9,
    helperText: 'Foto 360° completa, com a largura igual ao dobro da altura.',
  },
};

interface ContentImageInputProps extends Pick<
  InputProps,
  'source' | 'validate' | 'onChange'
> {
  label: string;
  purpose: keyof typeof PURPOSE_OPTIONS;
}

export function ContentImageInput({
  purpose,
  ...inputProps
}: ContentImageInputProps): ReactElement {
  return (
    <Box my={1}>
      <ImageUploadInput
        {...PURPOSE_OPTIONS[purpose]}
        {...inputProps}
        upload={file => uploadFile(purpose, file)}
        getPreviewUrl={image => image.thumbnailUrl}
      />
    </Box>
  );
}
