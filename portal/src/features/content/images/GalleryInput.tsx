import {
  Box,
  FormHelperText,
  IconButton,
  Stack,
  Typography,
} from '@mui/material';
import { ChevronLeft, ChevronRight, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { InputHelperText, useInput } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import {
  IMAGE_TYPES,
  UploadButton,
} from '../../../components/inputs/UploadButton';
import { Thumbnail } from './Thumbnail';
import { uploadFile, type UploadedFile } from './upload-file';

const MAX_IMAGE_COUNT = 40;

export function GalleryInput({ source }: { source: string }): ReactElement {
  const { field, fieldState } = useInput({ source });
  const { getValues } = useFormContext();
  const images: UploadedFile[] = field.value || [];

  async function appendImage(file: File): Promise<void> {
    if (getValues(source).length >= MAX_IMAGE_COUNT) {
      throw new Error(`A galeria aceita até ${MAX_IMAGE_COUNT} fotos.`);
    }
    const image = await uploadFile('picture', file);
    // Several files upload in sequence, so `images` is stale by the second one.
    field.onChange([...getValues(source), image]);
  }

  function moveImage(index: number, targetIndex: number): void {
    field.onChange(
      images.toSpliced(index, 1).toSpliced(targetIndex, 0, images[index]!),
    );
  }

  return (
    <Box role="group" aria-label="Galeria">
      <Typography variant="caption" component="p" fontWeight={600} mb={0.75}>
        Galeria
      </Typography>
      <Stack direction="row" flexWrap="wrap" columnGap={1.5}>
        {images.map((image, index) => (
          <Box key={image.id} mb={1}>
            <Thumbnail image={image} width={156} height={96} />
            <Stack direction="row" justifyContent="space-between">
              <IconButton
                aria-label={`Mover a foto ${index + 1} para antes`}
                disabled={index === 0}
                onClick={() => moveImage(index, index - 1)}
              >
                <ChevronLeft size={18} />
              </IconButton>
              <IconButton
                aria-label={`Remover a foto ${index + 1}`}
                color="error"
                onClick={() => field.onChange(images.toSpliced(index, 1))}
              >
                <Trash2 size={18} />
              </IconButton>
              <IconButton
                aria-label={`Mover a foto ${index + 1} para depois`}
                disabled={index === images.length - 1}
                onClick={() => moveImage(index, index + 1)}
              >
                <ChevronRight size={18} />
              </IconButton>
            </Stack>
          </Box>
        ))}
      </Stack>
      <UploadButton
        label="Adicionar fotos"
        accept={IMAGE_TYPES}
        multiple
        onUpload={appendImage}
      />
      <FormHelperText error={fieldState.invalid}>
        <InputHelperText
          error={fieldState.error?.message}
          helperText="Você pode escolher várias fotos de uma vez."
        />
      </FormHelperText>
    </Box>
  );
}
