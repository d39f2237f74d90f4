import { Stack } from '@mui/material';
import { Check } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Form, SaveButton, type FormProps } from 'react-admin';
import { StickyActionBar } from './StickyActionBar';

interface PageFormProps extends Omit<FormProps, 'children'> {
  /** Buttons beside "Salvar". */
  secondaryActions?: ReactNode;
  children: ReactNode;
}

/** A full-page form with a sticky save bar. Leaving with unsaved changes asks first. */
export function PageForm({
  secondaryActions,
  children,
  ...formProps
}: PageFormProps): ReactElement {
  return (
    <Form noValidate warnWhenUnsavedChanges {...formProps}>
      <Stack gap={2}>
        {children}
        <StickyActionBar>
          {' '}
          <SaveButton icon={<Check size={18} />} sx={{ gap: 1 }} alwaysEnable />
          {secondaryActions}
        </StickyActionBar>
      </Stack>
    </Form>
  );
}
