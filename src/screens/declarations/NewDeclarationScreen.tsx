import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  OfflineBanner,
  QueryView,
  ScreenLayout,
  showToast,
  SkeletonList,
  StateView,
  SubmitButton,
  TextField,
  TopBar,
  UnionContactButtons,
  useDiscardGuard,
} from '../../components';
import { useStackNavigation } from '../../hooks';
import {
  setFormError,
  useCreateDeclarationMutation,
  useListDeclarationTypesQuery,
  type DeclarationTypeOption,
} from '../../services/api';
import AddDependentButton from '../dependents/AddDependentButton';
import ChoiceField from './ChoiceField';
import { NO_DEPENDENT, useBeneficiaryChoices } from './use-beneficiary-choices';

const MAX_NOTES_LENGTH = 500;

function NewDeclarationScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const typesQuery = useListDeclarationTypesQuery();
  const beneficiaryChoices = useBeneficiaryChoices();
  const [createDeclaration] = useCreateDeclarationMutation();
  const form = useForm({
    defaultValues: { typeId: '', dependentId: NO_DEPENDENT, notes: '' },
  });
  const { isDirty, isSubmitting } = form.formState;
  const { discardDialog, leaveScreen } = useDiscardGuard(isDirty, isSubmitting);

  const submitForm = form.handleSubmit(async values => {
    const declarationInput = {
      typeId: values.typeId,
      dependentId: values.dependentId || null,
      notes: values.notes.trim() || null,
    };
    try {
      await createDeclaration({ declarationInput }).unwrap();
      showToast(t('declarations.submitted'), 'success');
      leaveScreen(() => navigation.popTo('Declarations'));
    } catch (error) {
      setFormError(form, error);
    }
  });

  function renderFields(types: DeclarationTypeOption[]): React.JSX.Element {
    return (
      <>
        <ChoiceField
          form={form}
          name="typeId"
          label={t('declarations.typeQuestion')}
          rules={{ required: t('declarations.typeRequired') }}
          choices={types.map(({ id, name, description }) => ({
            value: id,
            title: name,
            subtitle: description,
          }))}
        />
        <ChoiceField
          form={form}
          name="dependentId"
          label={t('declarations.beneficiaryQuestion')}
          choices={beneficiaryChoices}
        />
        <AddDependentButton compact variant="outline" />
        <TextField
          form={form}
          name="notes"
          label={t('declarations.notesLabel')}
          hint={t('declarations.notesHint')}
          multiline
          maxLength={MAX_NOTES_LENGTH}
        />
      </>
    );
  }

  return (
    <ScreenLayout
      header={<TopBar title={t('declarations.newRequest')} />}
      footer={
        <SubmitButton
          form={form}
          label={t('declarations.submit')}
          disabled={!typesQuery.currentData?.items.length}
          onPress={submitForm}
        />
      }
    >
      {typesQuery.currentData && (
        <OfflineBanner message={t('declarations.offline')} />
      )}
      <QueryView
        query={typesQuery}
        skeleton={<SkeletonList shape="card" />}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <StateView
            illustration="declarations"
            title={t('declarations.noTypesTitle')}
            message={t('declarations.noTypesMessage')}
          >
            <UnionContactButtons />
          </StateView>
        }
      >
        {({ items }) => renderFields(items)}
      </QueryView>
      {discardDialog}
    </ScreenLayout>
  );
}

export default NewDeclarationScreen;
