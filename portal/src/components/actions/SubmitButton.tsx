import { Button, type ButtonProps } from '@mui/material';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { UPLOAD_MUTATION_KEY } from '../inputs/UploadButton';

/** Submits the enclosing form. It waits for a pending submission, and for uploads that the form will hold. */
export function SubmitButton(props: ButtonProps): ReactElement {
  const { clearErrors } = useFormContext();
  const { isSubmitting } = useFormState();
  const uploadCount = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY });
  return (
    <Button
      type="submit"
      variant="contained"
      loading={isSubmitting}
      disabled={uploadCount > 0}
      // Validation keeps a server's error on a path without an input, which blocks every later submission.
      onClick={() => clearErrors()}
      {...props}
    />
  );
}
