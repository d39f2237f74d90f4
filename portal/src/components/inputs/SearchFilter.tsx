import { InputAdornment } from '@mui/material';
import { Search } from 'lucide-react';
import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';

interface SearchFilterProps {
  placeholder: string;
  source?: string;
}

/** A list's text search. */
export function SearchFilter({
  placeholder,
  source = 'q',
}: SearchFilterProps): ReactElement {
  const icon = (
    <InputAdornment position="start">
      <Search size={18} />
    </InputAdornment>
  );
  return (
    <TextInput
      source={source}
      label="Buscar"
      type="search"
      autoComplete="off"
      className="search-filter"
      placeholder={placeholder}
      slotProps={{
        input: { startAdornment: icon },
        htmlInput: { maxLength: 100 },
      }}
    />
  );
}
