import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import User from 'lucide-react-native/icons/user';
import React from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CpfField,
  PastDateField,
  PhotoPicker,
  SelectField,
  TextField,
} from '../../components';
import { isIsoDate } from '../../components/inputs/typed-date';
import { useFieldRules, useUnionDay } from '../../hooks';
import {
  CPF_REQUIRED_AGE,
  isCpfRequired,
  KINSHIPS,
} from '../../services/dependents/dependent-rules';
import type { DependentValues } from './use-dependent-form';

function DependentFields({
  form,
}: {
  form: UseFormReturn<DependentValues>;
}): React.JSX.Element {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const today = useUnionDay();
  const { control } = form;
  const name = useWatch({ control, name: 'name' });
  const photo = useController({ control, name: 'photoUri' }).field;

  function validateCpf(
    cpf: string,
    { birthDate }: DependentValues,
  ): string | true {
    return !cpf && isIsoDate(birthDate) && isCpfRequired(birthDate, today)
      ? t('fieldErrors.dependent_cpf_required')
      : rules.cpf.validate(cpf);
  }

  return (
    <>
      <PhotoPicker
        name={name}
        uri={photo.value}
        onChange={photo.onChange}
        initialFacing="back"
      />
      <TextField
        form={form}
        name="name"
        label={t('person.name')}
        icon={User}
        autoCapitalize="words"
        autoCorrect={false}
        rules={rules.text}
        nextField="birthDate"
      />
      <PastDateField
        form={form}
        name="birthDate"
        label={t('person.birthDate')}
        nextField="cpf"
      />
      <CpfField
        form={form}
        name="cpf"
        hint={t('dependents.cpfHint', { age: CPF_REQUIRED_AGE })}
        rules={{ validate: validateCpf }}
      />
      <SelectField
        form={form}
        name="kinship"
        label={t('dependents.kinship')}
        icon={HeartHandshake}
        rules={{ required: t('dependents.kinshipRequired') }}
        options={KINSHIPS.map(value => ({
          value,
          label: t(`dependents.kinships.${value}`),
        }))}
      />
    </>
  );
}

export default DependentFields;
