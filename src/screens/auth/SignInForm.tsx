import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  CpfField,
  FormErrorBanner,
  Logo,
  OfflineBanner,
  PillButton,
  TextField,
  TextLink,
  WriteButton,
} from '../../components';
import { useStackNavigation } from '../../hooks';
import { useStoreDispatch } from '../../redux';
import {
  readApiError,
  setFormError,
  useSignInMutation,
} from '../../services/api';
import { startSession } from '../../services/auth/session';
import { spacing } from '../../themes';
import { extractDigits, formatCountdown } from '../../utils';
import BecomeMemberLink from '../application/BecomeMemberLink';
import AuthLayout from './AuthLayout';
import { useLockout } from './use-lockout';

interface SignInValues {
  cpf: string;
  password: string;
}

function SignInForm({
  initialCpf = '',
}: {
  initialCpf?: string;
}): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dispatch = useStoreDispatch();
  const [signIn] = useSignInMutation();
  const form = useForm<SignInValues>({
    defaultValues: { cpf: initialCpf, password: '' },
  });
  const cpf = form.watch('cpf');
  const { remainingSeconds, startLockout } = useLockout(cpf);
  const isLocked = remainingSeconds > 0;
  const { isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async values => {
    const memberCredentials = { ...values, cpf: extractDigits(values.cpf) };
    try {
      const tokens = await signIn({ memberCredentials }).unwrap();
      await dispatch(startSession(tokens));
    } catch (error) {
      const { code, retryAfter } = readApiError(error);
      if (code === 'account_locked' && retryAfter) {
        startLockout(values.cpf, retryAfter);
      } else {
        setFormError(form, error);
      }
    }
  });

  return (
    <AuthLayout
      artwork={<Logo />}
      title={t('auth.signInTitle')}
      message={t('auth.signInMessage')}
    >
      <OfflineBanner message={t('card.notSaved')} />
      <CpfField
        form={form}
        name="cpf"
        nextField="password"
        autoComplete="username"
      />
      <TextField
        form={form}
        name="password"
        label={t('auth.password')}
        icon={LockKeyhole}
        secure
        rules={{ required: t('auth.passwordRequired') }}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={
          isSubmitting || isLocked ? undefined : () => submitForm()
        }
      />
      <TextLink
        label={t('auth.forgotPassword')}
        onPress={() =>
          navigation.navigate('AccessCode', { purpose: 'forgotPassword', cpf })
        }
        style={styles.link}
      />
      <FormErrorBanner form={form} />
      {isLocked && (
        <Banner
          tone="warning"
          title={t('auth.lockedTitle')}
          message={t('auth.lockedMessage')}
        />
      )}
      <WriteButton
        label={
          isLocked
            ? t('auth.lockedCountdown', {
                time: formatCountdown(remainingSeconds),
              })
            : t('auth.signIn')
        }
        pending={isSubmitting}
        disabled={isLocked}
        onPress={submitForm}
      />
      <PillButton
        variant="outline"
        label={t('auth.firstAccess')}
        onPress={() =>
          navigation.navigate('AccessCode', { purpose: 'firstAccess', cpf })
        }
      />
      <BecomeMemberLink />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});

export default SignInForm;
