import { Stack } from '@mui/material';
import { useIsMutating } from '@tanstack/react-query';
import { Check } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Form, type FormProps } from 'react-admin';
import { DELETION_MUTATION_KEY } from '../actions/DeleteRecordButton';
import { SubmitButton } from '../actions/SubmitButton';
import { StickyActionBar } from './StickyActionBar';

export interface PageFormProps extends Omit<FormProps, 'children'> {
  /** A message above "Salvar". */
  notice?: ReactNode;
  /** Buttons beside "Salvar", inside the form's context. */
  secondaryActions?: ReactNode;
  children: ReactNode;
}

/** A full-page form with a sticky save bar. Leaving with unsaved changes asks first, unless the record is being deleted. */
export function PageForm({
  notice,
  secondaryActions,
  children,
  ...formProps
}: PageFormProps): ReactElement {
  const deletionCount = useIsMutating({ mutationKey: DELETION_MUTATION_KEY });
  return (
    <Form
      noValidate
      warnWhenUnsavedChanges={deletionCount === 0}
      {...formProps}
    >
      <Stack gap={2}>
        {children}
        <StickyActionBar>
          {notice}
          <SubmitButton startIcon={<Check />}>Salvar</SubmitButton>
          {secondaryActions}
        </StickyActionBar>
      </Stack>
    </Form>
  );
}
