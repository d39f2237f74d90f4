import type { ReactElement } from 'react';
import {
  AutocompleteInput,
  ReferenceInput,
  required,
  type RaRecord,
} from 'react-admin';

interface MemberPickerProps {
  source?: string;
  label?: string;
  isRequired?: boolean;
}

function getOptionText(member: RaRecord): string {
  return `${member.name} · ${member.registrationNumber}`;
}

/** Finds a member by name, CPF or registration number, and holds the member's id. */
export function MemberPicker({
  source = 'memberId',
  label = 'Sócio',
  isRequired = false,
}: MemberPickerProps): ReactElement {
  return (
    <ReferenceInput
      source={source}
      reference="member-options"
      perPage={10}
      enableGetChoices={({ q }) => q?.trim().length >= 2}
    >
      <AutocompleteInput
        label={label}
        className="search-filter"
        TextFieldProps={{ placeholder: 'Nome, CPF ou matrícula' }}
        optionText={getOptionText}
        noOptionsText="Digite o nome, o CPF ou a matrícula"
        validate={isRequired ? required() : undefined}
      />
    </ReferenceInput>
  );
}
