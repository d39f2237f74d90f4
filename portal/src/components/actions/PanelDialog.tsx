import {
  Box,
  Dialog,
  Stack,
  Typography,
  type DialogProps,
} from '@mui/material';
import type { LucideIcon } from 'lucide-react';
import { useId, useRef, type ReactElement, type ReactNode } from 'react';
import { IconDisc } from '../feedback/IconDisc';
import type { Tone } from '../feedback/tones';

export interface PanelDialogProps extends Pick<DialogProps, 'maxWidth'> {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description?: ReactNode;
  /** Makes the backdrop opaque. */
  hidesPage?: boolean;
  /** Without it, the dialog cannot be dismissed. */
  onClose?: () => void;
  children?: ReactNode;
}

/** An open dialog. So that typed text is not lost, a click outside is ignored and Escape asks first. */
export function PanelDialog({
  icon,
  tone,
  title,
  description,
  maxWidth = 'xs',
  hidesPage,
  onClose,
  children,
}: PanelDialogProps): ReactElement {
  const titleId = useId();
  const hasTypedText = useRef(false);

  function closeOnEscape(_event: object, reason: string): void {
    if (
      onClose &&
      reason === 'escapeKeyDown' &&
      (!hasTypedText.current ||
        // eslint-disable-next-line no-alert -- the same prompt as when leaving a page's form
        window.confirm('Fechar e descartar o que você digitou?'))
    ) {
      onClose();
    }
  }

  return (
    <Dialog
      open
      fullWidth
      maxWidth={maxWidth}
      slotProps={{
        backdrop: { sx: hidesPage ? { bgcolor: 'tokens.surface' } : {} },
      }}
      aria-labelledby={titleId}
      onClose={closeOnEscape}
      onInput={() => (hasTypedText.current = true)}
      // React events bubble out of the portal, to the table row that holds the dialog's button.
      onClick={event => event.stopPropagation()}
    >
      <Box p={3}>
        <IconDisc icon={icon} tone={tone} />
        <Typography id={titleId} variant="h2" mt={2}>
          {title}
        </Typography>
        <Typography component="div" color="textSecondary" mt={0.5} mb={2.5}>
          {description}
        </Typography>
        {children}
      </Box>
    </Dialog>
  );
}

export function DialogButtons({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <Stack
      direction="row"
      justifyContent="flex-end"
      flexWrap="wrap"
      gap={1}
      mt={1}
    >
      {children}
    </Stack>
  );
}
