import UserRoundX from 'lucide-react-native/icons/user-round-x';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiErrorBanner, ConfirmDialog, WriteButton } from '../../components';
import { isNotFound, type DependentDetail } from '../../services/api';
import { dependentsApi } from '../../services/dependents/dependents-api';
import { getFirstName } from '../../utils';

interface DeleteDependentButtonProps {
  dependent: DependentDetail;
  onDeleted: () => void;
}

function DeleteDependentButton({
  dependent,
  onDeleted,
}: DeleteDependentButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [deleteDependent, deletion] =
    dependentsApi.useDeleteDependentMutation();

  async function confirmDeletion(): Promise<void> {
    const { error } = await deleteDependent({ dependentId: dependent.id });
    // A retry after a lost response finds the dependent already deleted.
    if (!error || isNotFound(error)) {
      setIsOpen(false);
      onDeleted();
    }
  }

  function cancelDeletion(): void {
    setIsOpen(false);
    deletion.reset();
  }

  return (
    <>
      <WriteButton
        variant="danger"
        icon={UserRoundX}
        label={t('dependents.delete')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        visible={isOpen}
        tone="danger"
        icon={UserRoundX}
        title={t('dependents.deleteTitle', {
          name: getFirstName(dependent.name),
        })}
        message={t('dependents.deleteMessage')}
        confirmLabel={t('dependents.deleteConfirm')}
        pending={deletion.isLoading}
        onConfirm={confirmDeletion}
        onCancel={cancelDeletion}
      >
        <ApiErrorBanner error={deletion.error} />
      </ConfirmDialog>
    </>
  );
}

export default DeleteDependentButton;
