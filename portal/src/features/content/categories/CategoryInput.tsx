import type { ReactElement } from 'react';
import {
  ReferenceInput,
  SelectInput,
  type SelectInputProps,
} from 'react-admin';
import type { Schemas } from '../../../api/client';

interface CategoryInputProps extends Pick<
  SelectInputProps,
  'validate' | 'emptyText'
> {
  kind: Schemas['CategoryKind'];
}

export function CategoryInput({
  kind,
  ...selectProps
}: CategoryInputProps): ReactElement {
  return (
    <ReferenceInput
      source="categoryId"
      reference="categories"
      filter={{ kind }}
      perPage={100}
    >
      <SelectInput label="Categoria" optionText="name" {...selectProps} />
    </ReferenceInput>
  );
}
