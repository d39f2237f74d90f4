import {
  Avatar,
  Button,
  FormControl,
  FormHelperText,
  InputLabel,
  Stack,
} from '@mui/material';
import { ImageIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { InputHelperText, useInput, type InputProps } from 'react-admin';
import { getToneColors } from '../feedback/tones';
import { IMAGE_TYPES, UploadButton } from './UploadButton';

const PREVIEW_HEIGHT = 120;

interface ImageUploadInputProps<Value> extends Pick<
  InputProps,
  'source' | 'validate' | 'onChange'
> {
  label: string;
  helperText?: string;
  /** Width divided by height of the preview. */
  aspectRatio?: number;
  /** Stores the file and resolves to the form's value. */
  upload: (file: File) => Promise<Value>;
  getPreviewUrl: (value: Value) => string;
}

export function ImageUploadInput<Value>({
  label,
  helperText,
  aspectRatio = 1,
  upload,
  getPreviewUrl,
  ...inputProps
}: ImageUploadInputProps<Value>): ReactElement {
  const { field, fieldState, isRequired } = useInput(inputProps);
  return (
    <FormControl role="group" aria-label={label} error={fieldState.invalid}>
      <InputLabel required={isRequired}>{label}</InputLabel>
      <Stack direction="row" alignItems="center" flexWrap="wrap" gap={2}>
        <Avatar
          variant="rounded"
          alt=""
          src={field.value ? getPreviewUrl(field.value) : undefined}
          sx={{
            height: PREVIEW_HEIGHT,
            width: PREVIEW_HEIGHT * aspectRatio,
            ...getToneColors('neutral'),
          }}
        >
          <ImageIcon />
        </Avatar>
        <UploadButton
          label={field.value ? 'Trocar imagem' : 'Enviar imagem'}
          accept={IMAGE_TYPES}
          onUpload={async file => field.onChange(await upload(file))}
        />
        {field.value && (
          <Button color="error" onClick={() => field.onChange(null)}>
            Remover
          </Button>
        )}
      </Stack>
      <FormHelperText>
        <InputHelperText
          error={fieldState.error?.message}
          helperText={helperText}
        />
      </FormHelperText>
    </FormControl>
  );
}
