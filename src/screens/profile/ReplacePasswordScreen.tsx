import KeyRound from 'lucide-react-native/icons/key-round';
import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Illustration,
  OfflineBanner,
  showToast,
  SubmitButton,
  TextField,
} from '../../components';
import { useFieldRules, useStackNavigation } from '../../hooks';
import { useStoreDispatch } from '../../redux';
import { setFormError, useGetMyDataQuery } from '../../services/api';
import { replacePassword } from '../../services/profile/profile-api';
import AuthLayout from '../auth/AuthLayout';
import { useTokenRecovery } from '../auth/use-token-recovery';
import CurrentPasswordField from './CurrentPasswordField';

function ReplacePasswordScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dispatch = useStoreDispatch();
  const rules = useFieldRules();
  // My Data, which opens this screen, has just loaded the profile.
  const cpf =
    useGetMyDataQuery(undefined, { refetchOnMountOrArgChange: false })
      .currentData?.cpf ?? '';
  const recoverTokens = useTokenRecovery();
  const form = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const submitForm = form.handleSubmit(async values => {
    try {
      await dispatch(
        replacePassword(values, error =>
          recoverTokens(error, { cpf, password: values.newPassword }),
        ),
      );
      showToast(t('profile.passwordChanged'), 'success');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      setFormError(form, error);
    }
  });

  return (
    <AuthLayout
      artwork={<Illustration name="restrictedArea" />}
      title={t('profile.changePassword')}
      message={t('profile.changePasswordMessage')}
    >
      <OfflineBanner message={t('profile.offline')} />
      <CurrentPasswordField
        form={form}
        name="currentPassword"
        nextField="newPassword"
      />
      <TextField
        form={form}
        name="newPassword"
        label={t('auth.newPassword')}
        icon={KeyRound}
        secure
        autoComplete="new-password"
        hint={t('auth.newPasswordHint')}
        rules={rules.password}
      />
      <SubmitButton
        form={form}
        label={t('profile.savePassword')}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}

export default ReplacePasswordScreen;
