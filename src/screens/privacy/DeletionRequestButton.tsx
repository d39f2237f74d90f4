import Undo2 from 'lucide-react-native/icons/undo-2';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, showToast, WriteButton } from '../../components';
import {
  translateError,
  useRequestAccountDeletionMutation,
  useWithdrawDeletionRequestMutation,
} from '../../services/api';

function showResult({ error }: { error?: unknown }, successText: string): void {
  showToast(
    error ? translateError(error) : successText,
    error ? 'danger' : 'success',
  );
}

/** Sends a deletion request, or withdraws the pending one. */
function DeletionRequestButton({
  isPending,
}: {
  isPending: boolean;
}): React.JSX.Element {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [requestDeletion, request] = useRequestAccountDeletionMutation();
  const [withdrawRequest, withdrawal] = useWithdrawDeletionRequestMutation();

  async function confirmRequest(): Promise<void> {
    setIsConfirming(false);
    showResult(await requestDeletion(), t('privacy.deletion.sent'));
  }

  async function confirmWithdrawal(): Promise<void> {
    showResult(await withdrawRequest(), t('privacy.deletion.withdrawn'));
  }

  return (
    <>
      {isPending ? (
        <WriteButton
          icon={Undo2}
          label={t('privacy.deletion.withdraw')}
          pending={withdrawal.isLoading}
          onPress={confirmWithdrawal}
        />
      ) : (
        <WriteButton
          variant="danger"
          label={t('privacy.deletion.request')}
          pending={request.isLoading}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        visible={isConfirming}
        tone="danger"
        title={t('privacy.deletion.confirmTitle')}
        message={t('privacy.deletion.confirmMessage')}
        confirmLabel={t('privacy.deletion.confirm')}
        cancelLabel={t('privacy.deletion.keep')}
        onConfirm={confirmRequest}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export default DeletionRequestButton;
