import { useEffect, type ReactElement } from 'react';
import {
  CheckboxGroupInput,
  maxValue,
  minValue,
  NumberInput,
  required,
} from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import type { Schemas } from '../../api/client';
import { DayInput } from '../../components/inputs/date-inputs';
import { isCompleteDate } from '../../components/inputs/dates/date-notations';
import { FieldRow } from '../../components/inputs/FieldRow';
import { SectionCard } from '../../components/pages/SectionCard';
import { useActiveProcedures, useProfessionals } from './catalog';
import { ProfessionalSelect } from './ProfessionalSelect';
import { ShiftsInput } from './ShiftsInput';

type SlotPattern = Schemas['SlotPattern'];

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

function SlotMinutesInput(): ReactElement {
  const procedures = useActiveProcedures();

  function validateFit(
    minutes: number,
    { procedureIds }: SlotPattern,
  ): string | undefined {
    const procedure = procedures.find(
      ({ id, durationMin }) =>
        procedureIds?.includes(id) && durationMin > minutes,
    );
    return (
      procedure && `${procedure.name} leva ${procedure.durationMin} minutos.`
    );
  }

  return (
    <NumberInput
      source="slotMinutes"
      label="Minutos por horário"
      validate={[required(), minValue(10), maxValue(480), validateFit]}
    />
  );
}

export function SlotPatternInputs(): ReactElement {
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
        <ShiftsInput />
        <FieldRow>
          <SlotMinutesInput />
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
