import React from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import FormErrorBanner from './FormErrorBanner';
import WriteButton from './WriteButton';

interface SubmitButtonProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** A form's error banner and its WriteButton, pending while the form submits. */
function SubmitButton<Values extends FieldValues>({
  form,
  ...buttonProps
}: SubmitButtonProps<Values>): React.JSX.Element {
  const { isSubmitting } = useFormState({ control: form.control });

  return (
    <>
      <FormErrorBanner form={form} />
      <WriteButton {...buttonProps} pending={isSubmitting} />
    </>
  );
}

export default SubmitButton;
