import { Alert, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { ArrowRight } from 'lucide-react';
import type { ReactElement } from 'react';
import { Form } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import { getFormErrors } from '../../api/api-error';
import { api, unwrapData, type Schemas } from '../../api/client';
import { LinkButton } from '../../components/actions/LinkButton';
import { SubmitButton } from '../../components/actions/SubmitButton';
import { SectionCard } from '../../components/pages/SectionCard';
import { StickyActionBar } from '../../components/pages/StickyActionBar';
import {
  getUploadPath,
  type FileImport,
  type ImportKind,
} from './import-queries';
import { ColumnInputs, IgnoredColumns, ParameterInputs } from './MappingInputs';

interface MappingStepProps {
  kind: ImportKind;
  fileImport: FileImport;
  layout: Schemas['FileLayout'];
  onConfirmed: (fileImport: FileImport) => void;
}

function omitEmpty<Value>(
  values: Record<string, Value> = {},
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => (value ?? '') !== ''),
  );
}

export function MappingStep({
  kind,
  fileImport: { id: importId, mapping, parameters },
  layout,
  onConfirmed,
}: MappingStepProps): ReactElement {
  const confirm = useMutation({
    mutationFn: (values: FieldValues) =>
      unwrapData(
        api.POST('/staff/imports/{import_id}/preview', {
          params: { path: { import_id: importId } },
          body: {
            mapping: omitEmpty<number>(values.mapping),
            parameters: omitEmpty<string>(values.parameters),
          },
        }),
      ),
  });
  const mainColumns = kind.columns.filter(
    column => column.isRequired || column.name in mapping,
  );
  const otherColumns = kind.columns.filter(
    column => !mainColumns.includes(column),
  );
  return (
    <Form
      noValidate
      disableInvalidFormNotification
      defaultValues={{ mapping, parameters }}
      onSubmit={(values: FieldValues) =>
        confirm.mutateAsync(values).then(onConfirmed, getFormErrors)
      }
    >
      <Stack gap={2}>
        {layout.skippedSheetNames.length > 0 && (
          <Alert severity="warning">
            Só a aba “{layout.sheetName}” será importada. Para importar{' '}
            {layout.skippedSheetNames.map(name => `“${name}”`).join(', ')},
            salve cada aba em um arquivo próprio.
          </Alert>
        )}
        {kind.parameters.length > 0 && (
          <SectionCard title="Sobre este arquivo">
            <ParameterInputs parameters={kind.parameters} />
          </SectionCard>
        )}
        <SectionCard
          title="Em qual coluna está cada dado?"
          description={`Lemos os nomes das colunas na linha ${layout.headerRowNumber} e já escolhemos as que reconhecemos. Confira pelos exemplos.`}
        >
          <IgnoredColumns fileColumns={layout.columns} />
          <ColumnInputs columns={mainColumns} fileColumns={layout.columns} />
        </SectionCard>
        {otherColumns.length > 0 && (
          <SectionCard
            title="Dados sem coluna"
            description="Se algum deles estiver no arquivo com outro nome, escolha a coluna."
          >
            <ColumnInputs columns={otherColumns} fileColumns={layout.columns} />
          </SectionCard>
        )}
        <StickyActionBar>
          {confirm.error && (
            <Alert severity="error" sx={{ width: '100%' }}>
              {confirm.error.message}
            </Alert>
          )}
          <SubmitButton endIcon={<ArrowRight />}>Continuar</SubmitButton>
          <LinkButton to={getUploadPath(kind.name)} label="Trocar arquivo" />
        </StickyActionBar>
      </Stack>
    </Form>
  );
}
