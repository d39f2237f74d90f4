import { Button, OutlinedInput, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Search } from 'lucide-react';
import { useState, type FormEvent, type ReactElement } from 'react';
import { useNavigate } from 'react-admin';
import { api, unwrapData } from '../../api/client';
import { getFilteredListPath } from '../../utils/paths';

/** The dashboard's search. A single match opens its record; anything else opens the list. */
export function MemberQuickSearch(): ReactElement {
  const navigate = useNavigate();
  const [text, setText] = useState('');

  const search = useMutation({
    mutationFn: (q: string) =>
      unwrapData(
        api.GET('/staff/members', { params: { query: { q, perPage: 1 } } }),
      ),
  });

  function openResults(event: FormEvent): void {
    event.preventDefault();
    search.mutate(text, {
      onSettled: page =>
        navigate(
          page?.total === 1
            ? `/members/${page.items[0]!.id}/show`
            : getFilteredListPath('members', { q: text }),
        ),
    });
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
      <Button
        type="submit"
        variant="contained"
        loading={search.isPending}
        sx={{ flexShrink: 0 }}
      >
        Buscar
      </Button>
    </Stack>
  );
}
