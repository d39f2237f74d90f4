import { Card, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Eye, Stethoscope } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Form } from 'react-admin';
import { getFormErrors } from '../../api/api-error';
import { api, unwrapData, type Schemas } from '../../api/client';
import { LinkButton } from '../../components/actions/LinkButton';
import { SubmitButton } from '../../components/actions/SubmitButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { PageHeader } from '../../components/pages/PageHeader';
import { StickyActionBar } from '../../components/pages/StickyActionBar';
import { getUnionToday, toUnionTime } from '../../utils/dates';
import { useProfessionalsQuery } from './catalog';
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

function SlotPatternForm(): ReactElement {
  const [defaultPattern] = useState(createDefaultPattern);
  const preview = useMutation({
    mutationFn: (body: SlotPattern) =>
      unwrapData(api.POST('/staff/slots/preview', { body })),
  });

  return (
    <>
      <Form
        noValidate
        defaultValues={defaultPattern}
        onSubmit={(values: object) =>
          preview
            .mutateAsync(values as SlotPattern)
            .then(() => undefined, getFormErrors)
        }
      >
        <Stack gap={2}>
          <SlotPatternInputs />
          <StickyActionBar>
            <SubmitButton startIcon={<Eye />}>Ver prévia</SubmitButton>
          </StickyActionBar>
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

export function SlotGenerationPage(): ReactElement {
  const query = useProfessionalsQuery();
  return (
    <>
      <PageHeader
        title="Abrir horários"
        description="Descreva a semana do profissional. Você confere tudo antes de abrir."
        backTo="/agenda"
      />
      <QueryView query={query}>
        {professionals =>
          professionals.some(({ active }) => active) ? (
            <SlotPatternForm />
          ) : (
            <Card>
              <EmptyState
                icon={Stethoscope}
                title="Nenhum profissional ativo"
                description="Cadastre quem atende antes de abrir os horários."
                action={
                  <LinkButton
                    to="/professionals/create"
                    label="Novo profissional"
                    variant="contained"
                  />
                }
              />
            </Card>
          )
        }
      </QueryView>
    </>
  );
}
