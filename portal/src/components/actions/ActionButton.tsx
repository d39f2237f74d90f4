import { Button, type ButtonProps } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { ActionDialog, type ActionDialogProps } from './ActionDialog';

interface ActionButtonProps<Values, Result>
  extends
    Omit<ActionDialogProps<Values, Result>, 'onClose' | 'confirmLabel'>,
    Pick<ButtonProps, 'variant' | 'size' | 'disabled'> {
  label: string;
  /** Defaults to `label`. */
  confirmLabel?: string;
}

/** A button that opens an `ActionDialog`. */
export function ActionButton<Values, Result>({
  label,
  confirmLabel = label,
  variant = 'outlined',
  size,
  disabled,
  ...dialog
}: ActionButtonProps<Values, Result>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        aria-haspopup="dialog"
        variant={variant}
        size={size}
        disabled={disabled}
        color={dialog.tone === 'danger' ? 'error' : 'primary'}
        startIcon={<dialog.icon />}
        onClick={event => {
          event.stopPropagation();
          setIsOpen(true);
        }}
      >
        {label}
      </Button>
      {isOpen && (
        <ActionDialog
          {...dialog}
          confirmLabel={confirmLabel}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
