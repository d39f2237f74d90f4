import { Button, OutlinedInput, Stack } from '@mui/material';
import { Search } from 'lucide-react';
import { useState, type FormEvent, type ReactElement } from 'react';
import { useNavigate } from 'react-admin';
import { getFilteredListPath } from '../../utils/paths';

/** The dashboard's shortcut to the member list's search. */
export function MemberQuickSearch(): ReactElement {
  const navigate = useNavigate();
  const [text, setText] = useState('');

  function openResults(event: FormEvent): void {
    event.preventDefault();
    navigate(getFilteredListPath('members', { q: text }));
  }

  return (
    <Stack
      component="form"
      role="search"
      direction="row"
      gap={1}
      maxWidth={560}
      mt={2.5}
      onSubmit={openResults}
    >
      <OutlinedInput
        fullWidth
        size="small"
        placeholder="Nome, CPF ou matrícula do sócio"
        startAdornment={<Search size={18} />}
        inputProps={{ 'aria-label': 'Buscar sócio', maxLength: 100 }}
        value={text}
        onChange={event => setText(event.target.value)}
        sx={{ gap: 1, borderRadius: 99 }}
      />
      <Button type="submit" variant="contained" sx={{ flexShrink: 0 }}>
        Buscar
      </Button>
    </Stack>
  );
}
