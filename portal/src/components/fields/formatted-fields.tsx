import type { ComponentType, ReactElement } from 'react';
import { useFieldValue } from 'react-admin';
import { formatDate, formatDateTime } from '../../utils/dates';
import { formatCnpj, formatCpf, formatMoney } from '../../utils/formats';

interface FieldProps {
  source: string;
}

/** Creates a field for `<DataTable.Col source="cpf" field={CpfField} />`. */
function createField(
  format: (value: string) => string,
): ComponentType<FieldProps> {
  return function FormattedField({ source }: FieldProps): ReactElement {
    const value: string | null | undefined = useFieldValue({ source });
    return (
      <span style={{ whiteSpace: 'nowrap' }}>
        {value ? format(value) : '—'}
      </span>
    );
  };
}

export const CpfField = createField(formatCpf);
export const CnpjField = createField(formatCnpj);
export const MoneyField = createField(formatMoney);
export const UnionDateField = createField(formatDate);
export const UnionDateTimeField = createField(formatDateTime);
