import User from 'lucide-react-native/icons/user';
import React from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CpfField, PastDateField, TextField } from '../../components';
import { useFieldRules } from '../../hooks';
import type { ApplicationValues } from '../../services/application/application-values';

function IdentityStep(): React.JSX.Element {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const form = useFormContext<ApplicationValues>();

  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('person.name')}
        icon={User}
        autoComplete="name"
        autoCapitalize="words"
        rules={rules.text}
        nextField="cpf"
      />
      <CpfField form={form} name="cpf" nextField="birthDate" />
      <PastDateField
        form={form}
        name="birthDate"
        label={t('person.birthDate')}
      />
    </>
  );
}

export default IdentityStep;
