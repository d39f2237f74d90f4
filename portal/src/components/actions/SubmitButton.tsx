import { Button, type ButtonProps } from '@mui/material';
import type { ReactElement } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

/** Submits the enclosing form, and cannot be pressed again until the submission settles. */
export function SubmitButton(props: ButtonProps): ReactElement {
  const { clearErrors } = useFormContext();
  const { isSubmitting } = useFormState();
  return (
    <Button
      type="submit"
      variant="contained"
      loading={isSubmitting}
      // Validation keeps a server's error on a path without an input, which blocks every later submission.
      onClick={() => clearErrors()}
      {...props}
    />
  );
}
