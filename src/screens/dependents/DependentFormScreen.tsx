import type { StaticScreenProps } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  OfflineBanner,
  ScreenLayout,
  showToast,
  SubmitButton,
  TopBar,
  useDiscardGuard,
} from '../../components';
import type { DependentDetail } from '../../services/api';
import { spacing } from '../../themes';
import DeleteDependentButton from './DeleteDependentButton';
import DependentFields from './DependentFields';
import { useDependentForm } from './use-dependent-form';

/** Edits `dependent`, or adds one when it is absent. */
function DependentFormScreen({
  route,
}: StaticScreenProps<{ dependent?: DependentDetail }>): React.JSX.Element {
  const { dependent } = route.params;
  const { t } = useTranslation();
  const { form, saveDependent } = useDependentForm(dependent);
  const { dirtyFields, isSubmitting } = form.formState;
  const { discardDialog, leaveScreen } = useDiscardGuard(
    Object.keys(dirtyFields).length > 0,
    isSubmitting,
  );

  function closeForm(message: string): void {
    showToast(message, 'success');
    leaveScreen();
  }

  const submitForm = form.handleSubmit(async values => {
    if (await saveDependent(values)) {
      closeForm(t('dependents.saved'));
    }
  });

  return (
    <ScreenLayout
      header={
        <TopBar
          title={t(dependent ? 'dependents.editTitle' : 'dependents.newTitle')}
        />
      }
      footer={
        <SubmitButton
          form={form}
          label={t('common.save')}
          onPress={submitForm}
        />
      }
    >
      <OfflineBanner message={t('dependents.offline')} />
      <DependentFields form={form} />
      {dependent && (
        <View style={styles.deletion}>
          <DeleteDependentButton
            dependent={dependent}
            onDeleted={() => closeForm(t('dependents.deleted'))}
          />
        </View>
      )}
      {discardDialog}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ deletion: { marginTop: spacing.md } });

export default DependentFormScreen;
