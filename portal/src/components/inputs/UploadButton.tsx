import { Button, type ButtonProps } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Upload } from 'lucide-react';
import { useRef, type ChangeEvent, type ReactElement } from 'react';
import { useNotify } from 'react-admin';

export const IMAGE_TYPES = 'image/jpeg,image/png,image/webp';
export const UPLOAD_MUTATION_KEY = ['upload'];

interface UploadButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  label: string;
  accept: string;
  multiple?: boolean;
  /** Called once per file, in order. A rejection is shown, and skips no other file. */
  onUpload: (file: File) => Promise<unknown>;
}

/** Opens the file chooser and uploads the choice at once. */
export function UploadButton({
  label,
  accept,
  multiple,
  onUpload,
  variant = 'outlined',
  size,
}: UploadButtonProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  const notify = useNotify();
  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: async (files: File[]) => {
      const failures: [File, Error][] = [];
      for (const file of files) {
        await onUpload(file).catch(error => failures.push([file, error]));
      }
      if (failures.length > 0) {
        const texts = failures.map(
          ([file, error]) => `${file.name}: ${error.message}`,
        );
        notify(texts.join(' '), { type: 'error' });
        // The mutation cache watches failures for an expired session.
        throw failures[0]![1];
      }
    },
  });

  function uploadChosenFiles({ target }: ChangeEvent<HTMLInputElement>): void {
    upload.mutate([...target.files!]);
    // Choosing the same file again must fire another change event.
    target.value = '';
  }

  return (
    <>
      <Button
        variant={variant}
        size={size}
        startIcon={<Upload />}
        loading={upload.isPending}
        onClick={() => inputRef.current!.click()}
      >
        {label}
      </Button>
      <input
        ref={inputRef}
        hidden
        type="file"
        accept={accept}
        multiple={multiple}
        onChange={uploadChosenFiles}
      />
    </>
  );
}
