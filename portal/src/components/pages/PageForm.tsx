import { Stack } from '@mui/material';
import { Check } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Form, SaveButton, type FormProps } from 'react-admin';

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
        <Stack
          direction="row"
          flexWrap="wrap"
          gap={1}
          py={1.5}
          position="sticky"
          bottom={0}
          zIndex={2}
          bgcolor="background.default"
        >
          <SaveButton icon={<Check size={18} />} sx={{ gap: 1 }} alwaysEnable />
          {secondaryActions}
        </Stack>
      </Stack>
    </Form>
  );
}
