import type { ReactElement } from 'react';
import {
  AutocompleteInput,
  ReferenceInput,
  required,
  useChoicesContext,
  type RaRecord,
} from 'react-admin';

interface MemberPickerProps {
  source?: string;
  label?: string;
  isRequired?: boolean;
  autoFocus?: boolean;
}

function getOptionText(member: RaRecord): string {
  return `${member.name} · ${member.registrationNumber}`;
}

function isSearchable(text = ''): boolean {
  return text.trim().length >= 2;
}

function SearchStatus(): string {
  const { filterValues, isFetching } = useChoicesContext();
  if (!isSearchable(filterValues.q)) {
    return 'Digite o nome, o CPF ou a matrícula';
  }
  return isFetching ? 'Buscando…' : 'Nenhum sócio encontrado';
}

/** Finds a member by name, CPF or registration number, and holds the member's id. */
export function MemberPicker({
  source = 'memberId',
  label = 'Sócio',
  isRequired = false,
  autoFocus,
}: MemberPickerProps): ReactElement {
  return (
    <ReferenceInput
      source={source}
      reference="member-options"
      perPage={10}
      enableGetChoices={({ q }) => isSearchable(q)}
    >
      <AutocompleteInput
        label={label}
        className="search-filter"
        openOnFocus={false}
        TextFieldProps={{ placeholder: 'Nome, CPF ou matrícula', autoFocus }}
        optionText={getOptionText}
        noOptionsText={<SearchStatus />}
        validate={isRequired ? required() : undefined}
      />
    </ReferenceInput>
  );
}
