import { Button, type ButtonProps } from '@mui/material';
import { Printer } from 'lucide-react';
import type { ReactElement } from 'react';

/** Prints the mounted `PrintSheet`. */
export function PrintButton({
  label = 'Imprimir',
  variant = 'outlined',
}: Pick<ButtonProps, 'variant'> & { label?: string }): ReactElement {
  return (
    <Button
      variant={variant}
      startIcon={<Printer />}
      onClick={() => window.print()}
    >
      {label}
    </Button>
  );
}
