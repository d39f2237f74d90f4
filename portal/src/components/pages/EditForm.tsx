import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useRefresh } from 'react-admin';
import { getFormErrors, type FormErrors } from '../../api/api-error';
import {
  findChangedPaths,
  findConflictingFields,
  mergeChanges,
  pickFields,
  type RecordValues,
} from '../../utils/merge-changes';
import { EditConflictNotice, type EditConflict } from './EditConflictNotice';
import { PageForm, type PageFormProps } from './PageForm';

interface EditFormProps extends Omit<PageFormProps, 'onSubmit' | 'notice'> {
  record: RecordValues;
  load: () => Promise<object>;
  /** Replaces the whole record. A failure rejects, or resolves to the form's errors. */
  save: (values: RecordValues) => Promise<FormErrors | void>;
}

function getConflictErrors({ edited, latest }: EditConflict): FormErrors {
  const paths = Object.keys(edited).flatMap(name =>
    findChangedPaths(name, edited[name], latest[name]),
  );
  return {
    ...Object.fromEntries(
      paths.map(path => [path, 'Outra pessoa também alterou este campo.']),
    ),
    'root.serverError': 'Nada foi salvo. Escolha qual versão fica.',
  };
}

/** A `PageForm` that rereads `record` when saving, and applies only this person's changes to it. */
export function EditForm({
  record,
  load,
  save,
  ...formProps
}: EditFormProps): ReactElement {
  const refresh = useRefresh();
  const [conflict, setConflict] = useState<EditConflict>();
  // Other people's values that this person has chosen to keep or to replace.
  const [reviewedValues, setReviewedValues] = useState<RecordValues>({});

  async function saveChanges(edited: RecordValues): Promise<FormErrors | void> {
    const latest = (await load()) as RecordValues;
    const original = { ...record, ...reviewedValues };
    const names = findConflictingFields({ original, edited, latest });
    if (names.length === 0) {
      setConflict(undefined);
      const errors = await save(mergeChanges({ original, edited, latest }));
      // Other queries show the record too, as the sidebar does the signed-in account.
      return errors ?? refresh();
    }
    const newConflict = {
      edited: pickFields(edited, names),
      latest: pickFields(latest, names),
    };
    setConflict(newConflict);
    return getConflictErrors(newConflict);
  }

  const update = useMutation({ mutationFn: saveChanges });
  return (
    <PageForm
      {...formProps}
      record={record}
      onSubmit={(values: RecordValues) =>
        update.mutateAsync(values).catch(getFormErrors)
      }
      notice={
        conflict && (
          <EditConflictNotice
            key={JSON.stringify(conflict)}
            conflict={conflict}
            onChoose={() =>
              setReviewedValues({ ...reviewedValues, ...conflict.latest })
            }
          />
        )
      }
    />
  );
}
