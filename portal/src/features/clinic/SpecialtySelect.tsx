import type { ReactElement } from 'react';
import { required, SelectInput } from 'react-admin';
import { createChoices } from '../../components/inputs/choices';
import { SPECIALTY_LABELS } from './clinic-labels';

export function SpecialtySelect(): ReactElement {
  return (
    <SelectInput
      source="specialty"
      label="Especialidade"
      choices={createChoices(SPECIALTY_LABELS)}
      validate={required()}
    />
  );
}
