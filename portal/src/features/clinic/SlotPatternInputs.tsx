import { Button } from '@mui/material';
import { Plus } from 'lucide-react';
import { useEffect, type ReactElement } from 'react';
import {
  ArrayInput,
  CheckboxGroupInput,
  maxValue,
  minValue,
  NumberInput,
  required,
  SimpleFormIterator,
  useSimpleFormIterator,
} from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import type { Schemas } from '../../api/client';
import { DayInput, TimeOfDayInput } from '../../components/inputs/date-inputs';
import { isCompleteDate } from '../../components/inputs/dates/date-notations';
import { FieldRow } from '../../components/inputs/FieldRow';
import { SectionCard } from '../../components/pages/SectionCard';
import { useActiveProcedures, useProfessionals } from './catalog';
import { ProfessionalSelect } from './ProfessionalSelect';

type SlotPattern = Schemas['SlotPattern'];

const WEEKDAY_CHOICES = ['Seg', 'Ter', 'Qua', 'Qui', 'Sex', 'Sáb', 'Dom'].map(
  (name, id) => ({ id, name }),
);

function validateLastDay(day: string, values: SlotPattern): string | null {
  return isCompleteDate(values.firstDay) && day < values.firstDay
    ? 'Escolha um dia depois do primeiro.'
    : null;
}

function ProcedureCheckboxes(): ReactElement | null {
  const { setValue } = useFormContext<SlotPattern>();
  const professionalId = useWatch({ name: 'professionalId' });
  const professional = useProfessionals().find(
    ({ id }) => id === professionalId,
  );
  const choices = useActiveProcedures()
    .filter(({ specialty }) => specialty === professional?.specialty)
    .map(({ id, name, durationMin }) => ({
      id,
      name: `${name} (${durationMin} min)`,
    }));
  useEffect(
    () => setValue('procedureIds', []),
    [professional?.specialty, setValue],
  );

  return professional ? (
    <CheckboxGroupInput
      source="procedureIds"
      label="Procedimentos oferecidos"
      choices={choices}
      translateChoice={false}
      helperText={
        choices.length === 0 ? 'Cadastre antes em "Procedimentos".' : undefined
      }
      validate={required()}
    />
  ) : null;
}

function AddPeriodButton(): ReactElement {
  const { add } = useSimpleFormIterator();
  return (
    <Button
      startIcon={<Plus />}
      size="small"
      variant="outlined"
      onClick={() => add()}
    >
      Adicionar turno
    </Button>
  );
}

export function SlotPatternInputs(): ReactElement {
  const periods = useWatch<SlotPattern, 'periods'>({ name: 'periods' });
  return (
    <>
      <SectionCard title="Quem atende">
        <ProfessionalSelect />
        <ProcedureCheckboxes />
      </SectionCard>
      <SectionCard
        title="Semana"
        description="Use uma linha para cada turno, como manhã e tarde."
      >
        <ArrayInput source="periods" label={false} validate={required()}>
          <SimpleFormIterator
            disableReordering
            disableClear
            disableRemove={periods.length === 1}
            addButton={<AddPeriodButton />}
          >
            <CheckboxGroupInput
              source="weekdays"
              label="Dias da semana"
              choices={WEEKDAY_CHOICES}
              validate={required()}
            />
            <FieldRow>
              <TimeOfDayInput
                source="startTime"
                label="Das"
                validate={required()}
              />
              <TimeOfDayInput
                source="endTime"
                label="Até"
                validate={required()}
              />
            </FieldRow>
          </SimpleFormIterator>
        </ArrayInput>
        <FieldRow>
          <NumberInput
            source="slotMinutes"
            label="Minutos por horário"
            validate={[required(), minValue(10), maxValue(480)]}
          />
          <NumberInput
            source="capacity"
            label="Pacientes por horário"
            validate={[required(), minValue(1), maxValue(50)]}
          />
        </FieldRow>
      </SectionCard>
      <SectionCard
        title="Período"
        description="Feriados nacionais e estaduais ficam de fora."
      >
        <FieldRow>
          <DayInput
            source="firstDay"
            label="Primeiro dia"
            validate={required()}
          />
          <DayInput
            source="lastDay"
            label="Último dia"
            validate={[required(), validateLastDay]}
          />
        </FieldRow>
      </SectionCard>
    </>
  );
}
