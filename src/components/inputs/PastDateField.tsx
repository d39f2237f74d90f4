import React from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUnionDay } from '../../hooks';
import DateField from './DateField';

/** A required date, no later than the union's today. */
function PastDateField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(
  props: React.ComponentProps<typeof DateField<Values, Name>>,
): React.JSX.Element {
  const { t } = useTranslation();
  const today = useUnionDay();

  return (
    <DateField
      maximumDate={today}
      rules={{ required: t('common.required') }}
      {...props}
    />
  );
}

export default PastDateField;
