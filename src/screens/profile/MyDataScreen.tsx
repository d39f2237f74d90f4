import React from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormSkeleton,
  OfflineBanner,
  QueryView,
  ScreenLayout,
  showToast,
  SubmitButton,
  TopBar,
  useDiscardGuard,
} from '../../components';
import { useStackNavigation } from '../../hooks';
import {
  readApiError,
  setFormError,
  useGetMyDataQuery,
  useSaveMyDataMutation,
} from '../../services/api';
import {
  toProfileInput,
  toProfileValues,
} from '../../services/profile/profile-values';
import ProfileFields from './ProfileFields';

function MyDataScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useGetMyDataQuery();
  const [saveMyData, { error: saveError }] = useSaveMyDataMutation();
  // A fresh response replaces the saved copy only in the fields that were not edited.
  const form = useForm({
    values: toProfileValues(query.currentData),
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = form.formState;
  const { discardDialog, allowLeaving } = useDiscardGuard(
    Object.keys(dirtyFields).length > 0,
  );
  const isPasswordDemanded = Boolean(
    readApiError(saveError).fieldErrors?.currentPassword,
  );

  const submitForm = form.handleSubmit(async values => {
    try {
      await saveMyData({ profileInput: toProfileInput(values) }).unwrap();
      showToast(t('profile.saved'), 'success');
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      setFormError(form, error);
    }
  });

  return (
    <ScreenLayout
      header={<TopBar title={t('profile.title')} />}
      footer={
        query.currentData && (
          <SubmitButton
            form={form}
            label={t('common.save')}
            onPress={submitForm}
          />
        )
      }
    >
      {query.currentData && <OfflineBanner message={t('profile.offline')} />}
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {profile => (
          <FormProvider {...form}>
            <ProfileFields
              profile={profile}
              isPasswordDemanded={isPasswordDemanded}
            />
          </FormProvider>
        )}
      </QueryView>
      {discardDialog}
    </ScreenLayout>
  );
}

export default MyDataScreen;
