import { Button, type ButtonProps } from '@mui/material';
import { Printer } from 'lucide-react';
import type { ReactElement } from 'react';

/** Prints the mounted `PrintSheet`. */
export function PrintButton({
  variant = 'outlined',
}: Pick<ButtonProps, 'variant'>): ReactElement {
  return (
    <Button
      variant={variant}
      startIcon={<Printer />}
      onClick={() => window.print()}
    >
      Imprimir
    </Button>
  );
}
