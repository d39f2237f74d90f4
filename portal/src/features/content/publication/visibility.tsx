import type { ReactElement } from 'react';
import { BooleanInput, useRecordContext } from 'react-admin';
import { StatusChip } from '../../../components/feedback/StatusChip';

export function VisibilityInput(): ReactElement {
  return (
    <BooleanInput
      source="isPublished"
      label="Mostrar no aplicativo"
      helperText="Desligue para esconder sem excluir."
    />
  );
}

export function VisibilityField(): ReactElement {
  return useRecordContext()?.isPublished ? (
    <StatusChip label="No aplicativo" tone="success" />
  ) : (
    <StatusChip label="Oculto" tone="neutral" />
  );
}
