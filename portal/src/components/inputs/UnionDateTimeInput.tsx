import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-admin';
import { toTimestamp, toUnionTime } from '../../utils/dates';

/** Excludes a year that is still being typed, which a zone conversion would rewrite. */
function isComplete(value: string | null): value is string {
  return /^2\d{3}-/.test(value ?? '');
}

/** Edits a timestamp as the union's wall-clock time, whatever the computer's zone. */
export function UnionDateTimeInput(props: TextInputProps): ReactElement {
  return (
    <TextInput
      type="datetime-local"
      format={(value: string | null) =>
        isComplete(value)
          ? toUnionTime(value).format('YYYY-MM-DDTHH:mm')
          : (value ?? '')
      }
      parse={(text: string | null) =>
        isComplete(text) ? toTimestamp(text) : text || null
      }
      {...props}
    />
  );
}
