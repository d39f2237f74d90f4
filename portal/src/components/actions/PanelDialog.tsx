import {
  Box,
  Dialog,
  Stack,
  Typography,
  type DialogProps,
} from '@mui/material';
import type { LucideIcon } from 'lucide-react';
import { useId, type ReactElement, type ReactNode } from 'react';
import { IconDisc } from '../feedback/IconDisc';
import type { Tone } from '../feedback/tones';

export interface PanelDialogProps extends Pick<DialogProps, 'maxWidth'> {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description?: ReactNode;
  /** Makes the backdrop opaque. */
  hidesPage?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** An open dialog. A click outside does not close it, so that typed text is not lost. */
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
  return (
    <Dialog
      open
      fullWidth
      maxWidth={maxWidth}
      slotProps={{
        backdrop: { sx: hidesPage ? { bgcolor: 'tokens.surface' } : {} },
      }}
      aria-labelledby={titleId}
      onClose={(_event, reason) => reason === 'escapeKeyDown' && onClose()}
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
