import { Button } from '@mui/material';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import {
  ArrayInput,
  CheckboxGroupInput,
  required,
  SimpleFormIterator,
  useSimpleFormIterator,
  useSimpleFormIteratorItem,
} from 'react-admin';
import { useWatch } from 'react-hook-form';
import type { Schemas } from '../../api/client';
import { TimeOfDayInput } from '../../components/inputs/date-inputs';
import { FieldRow } from '../../components/inputs/FieldRow';

type SlotPattern = Schemas['SlotPattern'];

const WEEKDAY_CHOICES = ['Seg', 'Ter', 'Qua', 'Qui', 'Sex', 'Sáb', 'Dom'].map(
  (name, id) => ({ id, name }),
);

/** Starts the new shift as an afternoon of `weekdays`. */
function AddShiftButton({ weekdays }: { weekdays: number[] }): ReactElement {
  const { add } = useSimpleFormIterator();
  return (
    <Button
      startIcon={<Plus />}
      size="small"
      variant="outlined"
      onClick={() => add({ weekdays, startTime: '13:00', endTime: '17:00' })}
    >
      Adicionar turno
    </Button>
  );
}

function ShiftTimeInputs(): ReactElement {
  const { index } = useSimpleFormIteratorItem();

  function validateEndTime(
    endTime: string,
    { periods }: SlotPattern,
  ): string | null {
    return endTime <= periods[index]!.startTime
      ? 'O fim precisa ser depois do início.'
      : null;
  }

  return (
    <FieldRow>
      <TimeOfDayInput source="startTime" label="Das" validate={required()} />
      <TimeOfDayInput
        source="endTime"
        label="Até"
        validate={[required(), validateEndTime]}
      />
    </FieldRow>
  );
}

/** Edits the `periods` of a slot pattern. */
export function ShiftsInput(): ReactElement {
  const periods = useWatch<SlotPattern, 'periods'>({ name: 'periods' });
  return (
    <ArrayInput source="periods" label={false} validate={required()}>
      <SimpleFormIterator
        disableReordering
        disableClear
        disableRemove={periods.length === 1}
        addButton={<AddShiftButton weekdays={periods.at(-1)?.weekdays ?? []} />}
      >
        <CheckboxGroupInput
          source="weekdays"
          label="Dias da semana"
          choices={WEEKDAY_CHOICES}
          validate={required()}
        />
        <ShiftTimeInputs />
      </SimpleFormIterator>
    </ArrayInput>
  );
}
