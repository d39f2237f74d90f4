import { Button, IconButton, MenuItem, Stack, TextField } from '@mui/material';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactElement } from 'react';
import { addDays, getUnionToday } from '../../utils/dates';
import { AgendaDayField } from './AgendaDayField';
import { useProfessionals } from './catalog';
import { ALL_PROFESSIONALS, type AgendaFilter } from './use-agenda-filter';

interface AgendaToolbarProps {
  filter: AgendaFilter;
  onChange: (filter: AgendaFilter) => void;
}

export function AgendaToolbar({
  filter,
  onChange,
}: AgendaToolbarProps): ReactElement {
  const professionals = useProfessionals();
  const setDay = (day: string): void => onChange({ ...filter, day });
  const moveDay = (dayCount: number): void =>
    setDay(addDays(filter.day, dayCount));

  return (
    <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1} mb={2}>
      <IconButton aria-label="Dia anterior" onClick={() => moveDay(-1)}>
        <ChevronLeft />
      </IconButton>
      <AgendaDayField day={filter.day} onChange={setDay} />
      <IconButton aria-label="Próximo dia" onClick={() => moveDay(1)}>
        <ChevronRight />
      </IconButton>
      <Button onClick={() => setDay(getUnionToday())}>Hoje</Button>
      <TextField
        select
        hiddenLabel
        margin="none"
        value={filter.professionalId}
        onChange={({ target }) =>
          onChange({ ...filter, professionalId: target.value })
        }
        slotProps={{ htmlInput: { 'aria-label': 'Profissional' } }}
        sx={{ width: 260, ml: 'auto' }}
      >
        <MenuItem value={ALL_PROFESSIONALS}>Todos os profissionais</MenuItem>
        {professionals.map(({ id, name }) => (
          <MenuItem key={id} value={id}>
            {name}
          </MenuItem>
        ))}
      </TextField>
    </Stack>
  );
}
