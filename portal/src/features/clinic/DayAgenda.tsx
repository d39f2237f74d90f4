import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/client';
import { PrintSheet } from '../../components/pages/PrintSheet';
import { SectionCard } from '../../components/pages/SectionCard';
import { formatDate } from '../../utils/dates';
import { AgendaSlotRow } from './AgendaSlotRow';
import { AppointmentTable } from './AppointmentTable';
import { useProfessionals } from './catalog';

interface DayAgendaProps {
  day: string;
  slots: Schemas['AgendaSlot'][];
}

/** A card of slots for each professional, and the printed list of patients. */
export function DayAgenda({ day, slots }: DayAgendaProps): ReactElement {
  const schedules = useProfessionals()
    .map(professional => ({
      professional,
      ownSlots: slots.filter(slot => slot.professionalId === professional.id),
    }))
    .filter(({ ownSlots }) => ownSlots.length > 0);

  return (
    <Stack gap={2}>
      {schedules.map(
        ({ professional: { id, name, practiceArea }, ownSlots }) => (
          <SectionCard key={id} title={name} description={practiceArea ?? ''}>
            <Box component="ul" m={0} p={0}>
              {ownSlots.map(slot => (
                <AgendaSlotRow
                  key={slot.id}
                  slot={slot}
                  professionalName={name}
                />
              ))}
            </Box>
          </SectionCard>
        ),
      )}
      <PrintSheet title={`Agenda de ${formatDate(day)}`}>
        {schedules.map(({ professional, ownSlots }) => (
          <Box key={professional.id} mb={3} sx={{ breakInside: 'avoid' }}>
            <Typography variant="h3">{professional.name}</Typography>
            <AppointmentTable
              appointments={ownSlots
                .flatMap(slot => slot.appointments)
                .filter(({ status }) => status !== 'cancelled')}
            />
          </Box>
        ))}
      </PrintSheet>
    </Stack>
  );
}
