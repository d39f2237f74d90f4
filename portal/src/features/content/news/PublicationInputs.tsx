import type { ReactElement } from 'react';
import { RadioButtonGroupInput, required, useRecordContext } from 'react-admin';
import { useWatch } from 'react-hook-form';
import type { Schemas } from '../../../api/client';
import { createChoices } from '../../../components/inputs/choices';
import { TimestampInput } from '../../../components/inputs/date-inputs';

const STATUS_HINTS = {
  draft: 'Só a equipe vê. Nada aparece no aplicativo.',
  published: 'Aparece no aplicativo assim que você salvar.',
  scheduled: 'Aparece sozinha no dia e na hora escolhidos.',
};

export function PublicationInputs(): ReactElement {
  const status: Schemas['NewsStatus'] = useWatch({ name: 'status' });
  const isPublished = useRecordContext()?.status === 'published';
  const choices = createChoices({
    draft: 'Guardar como rascunho',
    published: isPublished ? 'Manter publicada' : 'Publicar agora',
    scheduled: 'Agendar',
  });
  return (
    <>
      <RadioButtonGroupInput
        source="status"
        label="Ao salvar"
        row={false}
        choices={choices}
        helperText={STATUS_HINTS[status]}
      />
      {status === 'scheduled' && (
        <TimestampInput
          source="publishedAt"
          label="Publicar em"
          validate={required()}
          sx={{ maxWidth: 280, mt: 1 }}
        />
      )}
    </>
  );
}
