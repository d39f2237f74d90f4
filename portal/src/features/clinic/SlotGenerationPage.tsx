import { Alert, Button, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Eye } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Form } from 'react-admin';
import { api, unwrapData, type Schemas } from '../../api/client';
import { PageHeader } from '../../components/pages/PageHeader';
import { getUnionToday, toUnionTime } from '../../utils/dates';
import { SlotPatternInputs } from './SlotPatternInputs';
import { SlotPlanDialog } from './SlotPlanDialog';

type SlotPattern = Schemas['SlotPattern'];

function createDefaultPattern(): Partial<SlotPattern> {
  const today = getUnionToday();
  return {
    firstDay: today,
    lastDay: toUnionTime(today).add(1, 'month').format('YYYY-MM-DD'),
    periods: [
      { weekdays: [0, 1, 2, 3, 4], startTime: '08:00', endTime: '12:00' },
    ],
    slotMinutes: 30,
    capacity: 1,
  };
}

export function SlotGenerationPage(): ReactElement {
  const [defaultPattern] = useState(createDefaultPattern);
  const preview = useMutation({
    mutationFn: (body: SlotPattern) =>
      unwrapData(api.POST('/staff/slots/preview', { body })),
  });

  return (
    <>
      <PageHeader
        title="Abrir horários"
        description="Descreva a semana do profissional. Você confere tudo antes de abrir."
        backTo="/agenda"
      />
      <Form
        noValidate
        defaultValues={defaultPattern}
        onSubmit={(values: object) => preview.mutate(values as SlotPattern)}
      >
        <Stack gap={2}>
          <SlotPatternInputs />
          {preview.error && (
            <Alert severity="error">{preview.error.message}</Alert>
          )}
          <Button
            type="submit"
            variant="contained"
            startIcon={<Eye />}
            loading={preview.isPending}
            sx={{ alignSelf: 'start' }}
          >
            Ver prévia
          </Button>
        </Stack>
      </Form>
      {preview.isSuccess && (
        <SlotPlanDialog
          pattern={preview.variables}
          plan={preview.data}
          onClose={preview.reset}
        />
      )}
    </>
  );
}
