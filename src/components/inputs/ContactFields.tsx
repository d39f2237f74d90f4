import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import React from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFieldRules } from '../../hooks';
import { formatPhone } from '../../utils';
import TextField from './TextField';

interface ContactFieldsProps {
  emailHint: string;
  isEmailRequired: boolean;
}

/** Edits `phone` and `email` in the enclosing `FormProvider`'s form. */
function ContactFields({
  emailHint,
  isEmailRequired,
}: ContactFieldsProps): React.JSX.Element {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const form = useFormContext<{ phone: string; email: string }>();

  return (
    <>
      <TextField
        form={form}
        name="phone"
        label={t('person.phone')}
        icon={Phone}
        placeholder="(00) 00000-0000"
        inputMode="tel"
        autoComplete="tel"
        mask={formatPhone}
        rules={rules.phone}
        nextField="email"
      />
      <TextField
        form={form}
        name="email"
        label={t('person.email')}
        hint={emailHint}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        rules={{
          ...rules.email,
          required: isEmailRequired && rules.email.required,
        }}
      />
    </>
  );
}

export default ContactFields;
