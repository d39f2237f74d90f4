import { Alert, Box, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { ArrowRight } from 'lucide-react';
import type { ReactElement } from 'react';
import { Form, SaveButton } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import { getFormErrors } from '../../api/api-error';
import { api, unwrapData, type Schemas } from '../../api/client';
import { LinkButton } from '../../components/actions/LinkButton';
import { SectionCard } from '../../components/pages/SectionCard';
import { StickyActionBar } from '../../components/pages/StickyActionBar';
import {
  getUploadPath,
  type FileImport,
  type ImportKind,
} from './import-queries';
import { ColumnInput, IgnoredColumns, ParameterInput } from './MappingInputs';

interface MappingStepProps {
  kind: ImportKind;
  fileImport: FileImport;
  layout: Schemas['FileLayout'];
  onConfirmed: (fileImport: FileImport) => void;
}

const inputGrid = {
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fill, minmax(240px, 1fr))',
  gap: 2,
};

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
  return (
    <Form
      noValidate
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
            <Box sx={inputGrid}>
              {kind.parameters.map(parameter => (
                <ParameterInput key={parameter.name} parameter={parameter} />
              ))}
            </Box>
          </SectionCard>
        )}
        <SectionCard
          title="Em qual coluna está cada dado?"
          description={`Lemos os nomes das colunas na linha ${layout.headerRowNumber} e já escolhemos as que reconhecemos. Confira pelos exemplos.`}
        >
          <IgnoredColumns fileColumns={layout.columns} />
          <Box sx={inputGrid}>
            {kind.columns.map(column => (
              <ColumnInput
                key={column.name}
                column={column}
                fileColumns={layout.columns}
              />
            ))}
          </Box>
        </SectionCard>
        {confirm.error && (
          <Alert severity="error">{confirm.error.message}</Alert>
        )}
        <StickyActionBar>
          <SaveButton label="Continuar" icon={<ArrowRight />} alwaysEnable />
          <LinkButton to={getUploadPath(kind.name)} label="Trocar arquivo" />
        </StickyActionBar>
      </Stack>
    </Form>
  );
}
