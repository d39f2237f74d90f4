import { Box, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { regex, required, SelectInput, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import type { Schemas } from '../../api/client';
import { DayInput } from '../../components/inputs/date-inputs';

type FileColumn = Schemas['FileColumn'];

const validateMonth = regex(
  /^\s*(0?[1-9]|1[0-2])\/\d{4}\s*$/,
  'Digite o mês e o ano, como 03/2026.',
);

const inputGrid = {
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fill, minmax(240px, 1fr))',
  gap: 2,
};

function getColumnLabel({ header }: FileColumn, index: number): string {
  return header || `Coluna ${index + 1}, sem nome`;
}

interface ColumnInputProps {
  column: Schemas['ImportColumn'];
  fileColumns: FileColumn[];
}

/** Chooses the file's column for one piece of data, and shows examples from it. */
function ColumnInput({ column, fileColumns }: ColumnInputProps): ReactElement {
  const source = `mapping.${column.name}`;
  const selected: FileColumn | undefined =
    fileColumns[useWatch({ name: source })];
  const examples = selected?.examples.join(' · ') || 'sem dados no início';
  return (
    <Box minWidth={0}>
      <SelectInput
        source={source}
        label={column.label}
        emptyText="Não importar"
        translateChoice={false}
        choices={fileColumns.map((fileColumn, index) => ({
          id: index,
          name: getColumnLabel(fileColumn, index),
        }))}
        validate={column.isRequired ? required('Escolha a coluna.') : undefined}
        helperText={false}
      />
      <Typography
        variant="caption"
        component="p"
        color="textSecondary"
        mt={0.5}
      >
        {selected ? `Ex.: ${examples}` : column.hint}
      </Typography>
    </Box>
  );
}

export function ColumnInputs({
  columns,
  fileColumns,
}: {
  columns: Schemas['ImportColumn'][];
  fileColumns: FileColumn[];
}): ReactElement {
  return (
    <Box sx={inputGrid}>
      {columns.map(column => (
        <ColumnInput
          key={column.name}
          column={column}
          fileColumns={fileColumns}
        />
      ))}
    </Box>
  );
}

/** Names the file's columns that have data but are mapped to nothing. */
export function IgnoredColumns({
  fileColumns,
}: {
  fileColumns: FileColumn[];
}): ReactElement | null {
  const mappedIndexes = Object.values(useWatch({ name: 'mapping' }) ?? {});
  const labels = fileColumns.flatMap((fileColumn, index) =>
    fileColumn.examples.length > 0 && !mappedIndexes.includes(index)
      ? [getColumnLabel(fileColumn, index)]
      : [],
  );
  return labels.length === 0 ? null : (
    <Typography
      variant="body2"
      mb={2}
      p={1.5}
      borderRadius={1}
      bgcolor="tokens.surface"
    >
      <strong>Colunas do arquivo que ficam de fora:</strong> {labels.join(', ')}
    </Typography>
  );
}

function ParameterInput({
  parameter,
}: {
  parameter: Schemas['ImportParameter'];
}): ReactElement {
  const props = {
    source: `parameters.${parameter.name}`,
    label: parameter.label,
    helperText: parameter.hint,
    validate: parameter.isRequired ? [required()] : [],
  };
  return parameter.inputType === 'date' ? (
    <DayInput {...props} />
  ) : (
    <TextInput
      {...props}
      placeholder="mm/aaaa"
      validate={[...props.validate, validateMonth]}
    />
  );
}

export function ParameterInputs({
  parameters,
}: {
  parameters: Schemas['ImportParameter'][];
}): ReactElement {
  return (
    <Box sx={inputGrid}>
      {parameters.map(parameter => (
        <ParameterInput key={parameter.name} parameter={parameter} />
      ))}
    </Box>
  );
}
