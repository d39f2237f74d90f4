import type { ReactElement } from 'react';
import { required, SelectInput } from 'react-admin';
import { useProfessionals } from './catalog';

export function ProfessionalSelect(): ReactElement {
  return (
    <SelectInput
      source="professionalId"
      label="Profissional"
      choices={useProfessionals().filter(professional => professional.active)}
      translateChoice={false}
      validate={required()}
    />
  );
}
