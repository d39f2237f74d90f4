import { Box, Checkbox, FormControlLabel, Typography } from '@mui/material';
import { CalendarPlus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useRedirect } from 'react-admin';
import { api, unwrapData, type Schemas } from '../../api/client';
import { ActionDialog } from '../../components/actions/ActionDialog';
import { toUnionTime } from '../../utils/dates';
import { formatQuantity } from '../../utils/formats';
import { getAgendaPath } from './use-agenda-filter';

function formatSlotCount(count: number): string {
  return formatQuantity(count, 'horário');
}

function describeDay(day: Schemas['PlannedDay']): string {
  const skipped = day.existingSlotCount
    ? ` (${day.existingSlotCount} já na agenda)`
    : '';
  return day.holidayName ?? formatSlotCount(day.newSlotCount) + skipped;
}

interface SlotPlanDialogProps {
  pattern: Schemas['SlotPattern'];
  plan: Schemas['SlotPlan'];
  onClose: () => void;
}

export function SlotPlanDialog({
  pattern,
  plan,
  onClose,
}: SlotPlanDialogProps): ReactElement {
  const redirect = useRedirect();
  const [closedDays, setClosedDays] = useState<string[]>([]);
  const openDays = plan.days.filter(
    ({ day, newSlotCount }) => newSlotCount > 0 && !closedDays.includes(day),
  );
  const slotCount = openDays.reduce((sum, day) => sum + day.newSlotCount, 0);

  function setDayOpen(day: string, isOpen: boolean): void {
    setClosedDays(days =>
      isOpen ? days.filter(other => other !== day) : [...days, day],
    );
  }

  return (
    <ActionDialog
      icon={CalendarPlus}
      title={
        slotCount > 0
          ? `Abrir ${formatSlotCount(slotCount)}?`
          : 'Nenhum horário novo neste período'
      }
      description="Desmarque os dias sem atendimento, como feriados municipais e Carnaval."
      confirmLabel="Abrir horários"
      onClose={onClose}
      onSubmit={() =>
        unwrapData(
          api.POST('/staff/slots', { body: { ...pattern, closedDays } }),
        )
      }
      successMessage={created =>
        `Agenda aberta com ${formatSlotCount(created.newSlotCount)}.`
      }
      onSuccess={() =>
        redirect(
          getAgendaPath({
            day: openDays[0]?.day ?? pattern.firstDay,
            professionalId: pattern.professionalId,
          }),
        )
      }
    >
      <Box maxHeight={300} overflow="auto" mb={2}>
        {plan.days.map(day => (
          <FormControlLabel
            key={day.day}
            sx={{ display: 'flex', m: 0 }}
            control={<Checkbox size="small" />}
            checked={openDays.includes(day)}
            disabled={day.newSlotCount === 0}
            onChange={(_event, isOpen) => setDayOpen(day.day, isOpen)}
            label={
              <Typography variant="body2">
                <b>{toUnionTime(day.day).format('ddd, DD/MM')}</b> ·{' '}
                {describeDay(day)}
              </Typography>
            }
          />
        ))}
      </Box>
    </ActionDialog>
  );
}
