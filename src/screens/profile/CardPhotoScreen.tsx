import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  OfflineBanner,
  PhotoPicker,
  ScreenLayout,
  showToast,
  SubmitButton,
  ThemedText,
  TopBar,
  useDiscardGuard,
} from '../../components';
import { useMemberCard } from '../../hooks';
import { FileTransferError } from '../../platform';
import { useStoreDispatch } from '../../redux';
import { translateError } from '../../services/api';
import { uploadCardPhoto } from '../../services/profile/profile-api';

function CardPhotoScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const name = useMemberCard()?.member.name ?? '';
  const form = useForm({ defaultValues: { uri: '' } });
  const uri = form.watch('uri');
  const { discardDialog, leaveScreen } = useDiscardGuard(
    uri !== '',
    form.formState.isSubmitting,
  );

  const submitPhoto = form.handleSubmit(async () => {
    try {
      await dispatch(uploadCardPhoto(uri));
      showToast(t('profile.photoSaved'), 'success');
      leaveScreen();
    } catch (error) {
      const message =
        error instanceof FileTransferError
          ? t('profile.photoFailed')
          : translateError(error);
      form.setError('root', { message });
    }
  });

  return (
    <ScreenLayout
      header={<TopBar title={t('profile.photoTitle')} />}
      footer={
        <SubmitButton
          form={form}
          label={t('profile.usePhoto')}
          disabled={!uri}
          onPress={submitPhoto}
        />
      }
    >
      <OfflineBanner message={t('profile.offline')} />
      <PhotoPicker
        name={name}
        uri={uri || null}
        size={200}
        initialFacing="front"
        onChange={newUri => form.setValue('uri', newUri ?? '')}
      />
      <ThemedText color="textMuted" centered>
        {t('profile.photoGuidance')}
      </ThemedText>
      <Banner message={t('profile.photoIsFinal')} />
      {discardDialog}
    </ScreenLayout>
  );
}

export default CardPhotoScreen;
