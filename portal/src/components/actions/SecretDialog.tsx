import { Button, Typography } from '@mui/material';
import { KeyRound } from 'lucide-react';
import type { ReactElement } from 'react';
import { PrintSheet } from '../pages/PrintSheet';
import { DialogButtons, PanelDialog } from './PanelDialog';
import { PrintButton } from './PrintButton';

interface SecretDialogProps {
  title: string;
  description: string;
  secret: string;
  /** The steps that the recipient follows. */
  instructions: string[];
  onClose: () => void;
}

/** Shows and prints a code that the server returns only once. */
export function SecretDialog({
  title,
  description,
  secret,
  instructions,
  onClose,
}: SecretDialogProps): ReactElement {
  const content = (
    <>
      <Typography
        component="code"
        variant="h1"
        display="block"
        p={2}
        border={2}
        borderColor="divider"
        borderRadius={1}
        textAlign="center"
        letterSpacing={2}
        sx={{ borderStyle: 'dashed', userSelect: 'all' }}
      >
        {secret}
      </Typography>
      <Typography component="ol" my={2} pl={3} lineHeight={1.7}>
        {instructions.map(instruction => (
          <li key={instruction}>{instruction}</li>
        ))}
      </Typography>
    </>
  );
  return (
    <PanelDialog
      icon={KeyRound}
      title={title}
      description={description}
      maxWidth="sm"
      onClose={onClose}
    >
      {content}
      <DialogButtons>
        <Button variant="outlined" onClick={onClose}>
          Fechar
        </Button>
        <PrintButton variant="contained" />
      </DialogButtons>
      <PrintSheet title={title}>
        <Typography mb={2}>{description}</Typography>
        {content}
      </PrintSheet>
    </PanelDialog>
  );
}
