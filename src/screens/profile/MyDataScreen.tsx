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
import {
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
  const query = useGetMyDataQuery();
  const [saveMyData] = useSaveMyDataMutation();
  // A fresh response replaces the saved copy only in the fields that were not edited.
  const form = useForm({
    values: toProfileValues(query.currentData),
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields, isSubmitting } = form.formState;
  const { discardDialog, leaveScreen } = useDiscardGuard(
    Object.keys(dirtyFields).length > 0,
    isSubmitting,
  );

  const submitForm = form.handleSubmit(async values => {
    try {
      // The form may show a saved copy, older than what the front desk has recorded.
      const latestValues = toProfileValues(await query.refetch().unwrap());
      const editedValues = Object.fromEntries(
        Object.entries(values).filter(([name]) => name in dirtyFields),
      );
      const profileInput = toProfileInput({ ...latestValues, ...editedValues });
      await saveMyData({ profileInput }).unwrap();
      showToast(t('profile.saved'), 'success');
      leaveScreen();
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
            <ProfileFields profile={profile} />
          </FormProvider>
        )}
      </QueryView>
      {discardDialog}
    </ScreenLayout>
  );
}

export default MyDataScreen;
