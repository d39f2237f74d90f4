import { Box, Button, useTheme } from '@mui/material';
import { Smartphone } from 'lucide-react';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  DialogButtons,
  PanelDialog,
} from '../../../components/actions/PanelDialog';

/** Shows `children`, which read the form's unsaved values, in a phone-sized frame. */
export function PreviewButton({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { tokens } = useTheme().palette;
  const closeDialog = (): void => setIsOpen(false);
  return (
    <>
      <Button
        variant="outlined"
        startIcon={<Smartphone />}
        aria-haspopup="dialog"
        onClick={() => setIsOpen(true)}
      >
        Ver no celular
      </Button>
      {isOpen && (
        <PanelDialog
          icon={Smartphone}
          title="Prévia no celular"
          onClose={closeDialog}
        >
          <Box
            maxWidth={376}
            mx="auto"
            mb={2}
            border={8}
            borderColor="tokens.brand"
            borderRadius="36px"
            overflow="hidden"
          >
            <Box
              tabIndex={0}
              height="clamp(320px, 100vh - 330px, 660px)"
              p={2}
              overflow="auto"
              bgcolor="tokens.background"
              sx={{
                '--accent': tokens.accent,
                '--success': tokens.success,
                '--brand': tokens.brand,
                fontSize: 15,
                overflowWrap: 'anywhere',
              }}
            >
              {children}
            </Box>
          </Box>
          <DialogButtons>
            <Button variant="contained" onClick={closeDialog}>
              Continuar editando
            </Button>
          </DialogButtons>
        </PanelDialog>
      )}
    </>
  );
}
