import { Button, type ButtonProps } from '@mui/material';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { LinkBase } from 'react-admin';

interface LinkButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  to: string;
  label: string;
  icon?: LucideIcon;
}

export function LinkButton({
  to,
  label,
  icon: Icon,
  variant = 'outlined',
  size,
}: LinkButtonProps): ReactElement {
  return (
    <Button
      component={LinkBase}
      to={to}
      variant={variant}
      size={size}
      startIcon={Icon && <Icon />}
    >
      {label}
    </Button>
  );
}
