import type { StaticScreenProps } from '@react-navigation/native';
import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  CpfField,
  FormErrorBanner,
  Illustration,
  OfflineBanner,
  PillButton,
  WriteButton,
} from '../../components';
import { useStackNavigation } from '../../hooks';
import { setFormError, useRequestAccessCodeMutation } from '../../services/api';
import { extractDigits } from '../../utils';
import AuthLayout from './AuthLayout';

type AccessCodeScreenProps = StaticScreenProps<{
  purpose: 'forgotPassword' | 'firstAccess';
  cpf?: string;
}>;

/** The first step of "Forgot password" and "First access": identifies who needs a code. */
function AccessCodeScreen({ route }: AccessCodeScreenProps): React.JSX.Element {
  const { purpose, cpf: initialCpf = '' } = route.params;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [requestCode, { isLoading }] = useRequestAccessCodeMutation();
  const form = useForm({ defaultValues: { cpf: initialCpf } });

  const sendCode = form.handleSubmit(async values => {
    const cpf = extractDigits(values.cpf);
    try {
      await requestCode({ accessCodeRequest: { cpf } }).unwrap();
      navigation.navigate('NewPassword', { cpf, isCodeRequested: true });
    } catch (error) {
      setFormError(form, error);
    }
  });

  const enterExistingCode = form.handleSubmit(values =>
    navigation.navigate('NewPassword', {
      cpf: extractDigits(values.cpf),
      isCodeRequested: false,
    }),
  );

  return (
    <AuthLayout
      artwork={<Illustration name="restrictedArea" />}
      title={t(`auth.${purpose}`)}
      message={t('auth.codeIntroduction')}
    >
      <OfflineBanner message={t('auth.offlineMessage')} />
      <CpfField form={form} name="cpf" autoComplete="username" />
      <FormErrorBanner form={form} />
      <WriteButton
        label={t('auth.sendCode')}
        pending={isLoading}
        onPress={sendCode}
      />
      <PillButton
        variant="outline"
        label={t('auth.haveCode')}
        onPress={enterExistingCode}
      />
      <Banner message={t('auth.frontDeskHint')} />
    </AuthLayout>
  );
}

export default AccessCodeScreen;
