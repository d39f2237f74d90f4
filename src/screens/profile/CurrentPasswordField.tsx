import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import React from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components';

function CurrentPasswordField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(
  props: Omit<React.ComponentProps<typeof TextField<Values, Name>>, 'label'>,
): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('profile.currentPassword')}
      icon={LockKeyhole}
      secure
      autoComplete="current-password"
      rules={{ required: t('auth.passwordRequired') }}
      {...props}
    />
  );
}

export default CurrentPasswordField;
