import {
  Alert,
  AlertTitle,
  FormControlLabel,
  Radio,
  RadioGroup,
} from '@mui/material';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import type { RecordValues } from '../../utils/merge-changes';

/** Two versions of the fields that this person and somebody else both changed. */
export interface EditConflict {
  edited: RecordValues;
  latest: RecordValues;
}

interface EditConflictNoticeProps {
  conflict: EditConflict;
  onChoose: () => void;
}

/** Shows either version in the form's own inputs, so that the person can compare and choose. */
export function EditConflictNotice({
  conflict,
  onChoose,
}: EditConflictNoticeProps): ReactElement {
  const { setValue } = useFormContext();

  function showVersion(version: keyof EditConflict): void {
    for (const [name, value] of Object.entries(conflict[version])) {
      setValue(name, value, { shouldDirty: true });
    }
    onChoose();
  }

  return (
    <Alert severity="warning" sx={{ width: '100%' }}>
      <AlertTitle fontWeight={700}>
        Outra pessoa alterou os mesmos campos que você
      </AlertTitle>
      Escolha uma versão para vê-la nos campos destacados e salve de novo. Suas
      outras alterações continuam aqui.
      <RadioGroup
        row
        aria-label="Versão que fica"
        onChange={(_event, version) =>
          showVersion(version as keyof EditConflict)
        }
      >
        <FormControlLabel
          value="edited"
          control={<Radio color="warning" />}
          label="O que eu digitei"
        />
        <FormControlLabel
          value="latest"
          control={<Radio color="warning" />}
          label="O que a outra pessoa salvou"
        />
      </RadioGroup>
    </Alert>
  );
}
