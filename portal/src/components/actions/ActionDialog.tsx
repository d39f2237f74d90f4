import { Alert, Button } from '@mui/material';
import { useMutation, type MutationKey } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Form, useNotify, useRefresh } from 'react-admin';
import { getFormErrors } from '../../api/api-error';
import {
  DialogButtons,
  PanelDialog,
  type PanelDialogProps,
} from './PanelDialog';
import { SubmitButton } from './SubmitButton';

export interface ActionDialogProps<Values, Result> extends PanelDialogProps {
  onClose: () => void;
  confirmLabel: string;
  defaultValues?: Partial<Values>;
  onSubmit: (values: Values) => Promise<Result>;
  successMessage?: string | ((result: Result) => string);
  onSuccess?: (result: Result) => void;
  /** False when the page's record is deleted, or is open in a form. */
  refetchesPage?: boolean;
  mutationKey?: MutationKey;
}

/** Whether an input among `values` already shows the message of `error`. */
function isShownByInput(error: Error, values: object = {}): boolean {
  const errors = getFormErrors(error);
  return Object.keys(values).some(name => errors?.[name] === error.message);
}

/**
 * Confirms an action, with `children` as its inputs. A failure stays in the dialog;
 * a success closes it and refetches the page's data.
 */
export function ActionDialog<Values, Result>({
  confirmLabel,
  defaultValues,
  onSubmit,
  successMessage,
  onSuccess,
  refetchesPage = true,
  mutationKey,
  children,
  ...dialog
}: ActionDialogProps<Values, Result>): ReactElement {
  const notify = useNotify();
  const refresh = useRefresh();
  const action = useMutation({
    mutationKey,
    mutationFn: (values: object) => onSubmit(values as Values),
    onSuccess: result => {
      if (successMessage) {
        notify(
          typeof successMessage === 'string'
            ? successMessage
            : successMessage(result),
        );
      }
      dialog.onClose();
      onSuccess?.(result);
      if (refetchesPage) {
        refresh();
      }
    },
  });
  return (
    <PanelDialog {...dialog}>
      <Form
        noValidate
        disableInvalidFormNotification
        // The empty record keeps the page's record out of the submitted values.
        record={{}}
        defaultValues={defaultValues}
        onSubmit={(values: object) =>
          action.mutateAsync(values).then(() => undefined, getFormErrors)
        }
      >
        {children}
        {action.error && !isShownByInput(action.error, action.variables) && (
          <Alert severity="error" sx={{ mb: 2 }}>
            {action.error.message}
          </Alert>
        )}
        <DialogButtons>
          <Button variant="outlined" onClick={dialog.onClose}>
            Voltar
          </Button>
          <SubmitButton color={dialog.tone === 'danger' ? 'error' : 'primary'}>
            {confirmLabel}
          </SubmitButton>
        </DialogButtons>
      </Form>
    </PanelDialog>
  );
}
