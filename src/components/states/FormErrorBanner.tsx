import React from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import Banner from '../feedback/Banner';

interface FormErrorBannerProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
}

/** Shows the failure that `setFormError` could not attach to a field, until the next submit. */
function FormErrorBanner<Values extends FieldValues>({
  form,
}: FormErrorBannerProps<Values>): React.JSX.Element | null {
  const { errors } = useFormState({ control: form.control });

  return errors.root ? (
    <Banner tone="danger" title={errors.root.message} />
  ) : null;
}

export default FormErrorBanner;
