import ShieldCheck from 'lucide-react-native/icons/shield-check';
import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  ApiErrorBanner,
  OfflineBanner,
  ScreenLayout,
  TextField,
  ThemedText,
  TopBar,
  WriteButton,
} from '../../components';
import {
  useVerifySlipMutation,
  type SlipVerificationInput,
} from '../../services/api';
import { extractDigits } from '../../utils';
import SlipVerdictView from './SlipVerdictView';

const LINE_LENGTHS = [47, 48];

function SlipCheckScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const form = useForm<SlipVerificationInput>({
    defaultValues: { digitalLine: '' },
  });
  const [verifySlip, { data, error, isLoading, reset }] =
    useVerifySlipMutation();
  const submitForm = form.handleSubmit(({ digitalLine }) => {
    Keyboard.dismiss();
    verifySlip({
      slipVerificationInput: { digitalLine: extractDigits(digitalLine) },
    });
  });

  return (
    <ScreenLayout
      header={<TopBar title={t('slipCheck.title')} />}
      footer={
        <WriteButton
          icon={ShieldCheck}
          label={t('slipCheck.submit')}
          pending={isLoading}
          onPress={submitForm}
        />
      }
    >
      <OfflineBanner message={t('slipCheck.offline')} />
      <ThemedText color="textMuted">{t('slipCheck.introduction')}</ThemedText>
      <TextField
        form={form}
        name="digitalLine"
        label={t('slip.digitalLine')}
        hint={t('slipCheck.hint')}
        multiline
        inputMode="numeric"
        onChangeText={reset}
        rules={{
          validate: (text: string) =>
            LINE_LENGTHS.includes(extractDigits(text).length) ||
            t('slipCheck.wrongLength'),
        }}
      />
      <ApiErrorBanner error={error} />
      {data && <SlipVerdictView verification={data} />}
    </ScreenLayout>
  );
}

export default SlipCheckScreen;
