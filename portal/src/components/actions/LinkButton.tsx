import { Button, type ButtonProps } from '@mui/material';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { LinkBase } from 'react-admin';
import { SCROLL_TO_TOP } from '../../utils/paths';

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
      state={SCROLL_TO_TOP}
      variant={variant}
      size={size}
      startIcon={Icon && <Icon />}
    >
      {label}
    </Button>
  );
}
