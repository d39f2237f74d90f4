import { Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { useRecordContext, useRedirect, useResourceContext } from 'react-admin';
import { dataProvider } from '../../api/data-provider';
import { getReturnPath } from '../../utils/paths';
import { ActionButton } from './ActionButton';

export const DELETION_MUTATION_KEY = ['record-deletion'];

interface DeleteRecordButtonProps {
  title: string;
  description: string;
}

/** Deletes the page's record after confirmation, then opens the list. */
export function DeleteRecordButton({
  title,
  description,
}: DeleteRecordButtonProps): ReactElement {
  const resource = useResourceContext()!;
  const record = useRecordContext()!;
  const redirect = useRedirect();
  return (
    <ActionButton
      label="Excluir"
      icon={Trash2}
      tone="danger"
      title={title}
      description={description}
      onSubmit={() =>
        dataProvider.delete(resource, { id: record.id, previousData: record })
      }
      successMessage="ra.notification.deleted"
      refetchesPage={false}
      mutationKey={DELETION_MUTATION_KEY}
      onSuccess={() => redirect(getReturnPath(`/${resource}`))}
    />
  );
}
