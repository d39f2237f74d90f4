import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  ApiErrorBanner,
  Illustration,
  OfflineBanner,
  ScreenLayout,
  TextField,
  ThemedText,
  TopBar,
  WriteButton,
} from '../../components';
import { usePlatform } from '../../platform';
import {
  useVerifySlipMutation,
  type SlipVerificationInput,
} from '../../services/api';
import { spacing } from '../../themes';
import { extractDigits } from '../../utils';
import SlipVerdictView from './SlipVerdictView';

const LINE_LENGTHS = [47, 48];

function SlipCheckScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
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

  async function pasteAndVerify(): Promise<void> {
    reset();
    form.setValue('digitalLine', await clipboard.readText());
    await submitForm();
  }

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
      {!data && (
        <View style={styles.introduction}>
          <Illustration name="fees" size={112} />
          <ThemedText color="textMuted" centered>
            {t('slipCheck.introduction')}
          </ThemedText>
        </View>
      )}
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
      {data ? (
        <SlipVerdictView verification={data} />
      ) : (
        <WriteButton
          variant="outline"
          icon={ClipboardPaste}
          label={t('slipCheck.paste')}
          onPress={pasteAndVerify}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});

export default SlipCheckScreen;
