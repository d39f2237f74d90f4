import type { StaticScreenProps } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Illustration,
  OfflineBanner,
  showToast,
  SubmitButton,
  TextField,
  WriteButton,
} from '../../components';
import { useFieldRules, useStackNavigation } from '../../hooks';
import { useStoreDispatch } from '../../redux';
import {
  setFormError,
  translateError,
  useRedeemAccessCodeMutation,
  useRequestAccessCodeMutation,
} from '../../services/api';
import { startSession } from '../../services/auth/session';
import AuthLayout from './AuthLayout';
import CodeField, { type NewPasswordValues } from './CodeField';
import { useTokenRecovery } from './use-token-recovery';

/** This screen and AccessCodeScreen. */
const FLOW_SCREEN_COUNT = 2;

type NewPasswordScreenProps = StaticScreenProps<{
  cpf: string;
  isCodeRequested: boolean;
}>;

/** Exchanges the code for a new password, which also signs the member in. */
function NewPasswordScreen({
  route,
}: NewPasswordScreenProps): React.JSX.Element {
  const { cpf, isCodeRequested } = route.params;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dispatch = useStoreDispatch();
  const rules = useFieldRules();
  const [redeemCode] = useRedeemAccessCodeMutation();
  const recoverTokens = useTokenRecovery();
  const [requestCode, codeRequest] = useRequestAccessCodeMutation();
  const form = useForm<NewPasswordValues>({
    defaultValues: { code: '', password: '' },
  });

  const submitForm = form.handleSubmit(async values => {
    try {
      const accessCodeRedemption = { cpf, ...values };
      const tokens = await redeemCode({ accessCodeRedemption })
        .unwrap()
        .catch(error =>
          recoverTokens(error, { cpf, password: values.password }),
        );
      await dispatch(startSession(tokens));
      showToast(t('auth.passwordSaved'));
      if (navigation.isFocused()) {
        navigation.pop(FLOW_SCREEN_COUNT);
      }
    } catch (error) {
      setFormError(form, error);
    }
  });

  async function resendCode(): Promise<void> {
    try {
      await requestCode({ accessCodeRequest: { cpf } }).unwrap();
      form.reset({ ...form.getValues(), code: '' });
      showToast(t('auth.codeResent'));
    } catch (error) {
      showToast(translateError(error), 'danger');
    }
  }

  return (
    <AuthLayout
      artwork={<Illustration name="mail" />}
      title={t('auth.newPasswordTitle')}
      message={t(isCodeRequested ? 'auth.codeSent' : 'auth.enterCode')}
    >
      <OfflineBanner message={t('auth.offlineMessage')} />
      <CodeField form={form} />
      <TextField
        form={form}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.newPasswordHint')}
        icon={LockKeyhole}
        secure
        rules={rules.password}
        autoComplete="new-password"
      />
      <SubmitButton
        form={form}
        label={t('auth.savePassword')}
        onPress={submitForm}
      />
      {isCodeRequested && (
        <WriteButton
          variant="outline"
          label={t('auth.resendCode')}
          pending={codeRequest.isLoading}
          onPress={resendCode}
        />
      )}
    </AuthLayout>
  );
}

export default NewPasswordScreen;
