import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { TitleCell } from '../../components/fields/TitleCell';
import { formatDateTime } from '../../utils/dates';

interface BankFile {
  fileName: string;
  createdAt: string;
}

export function renderBankFile(file: BankFile): ReactElement {
  return (
    <TitleCell title={file.fileName} caption={formatDateTime(file.createdAt)} />
  );
}

/** Returns a column for each count in `labels`, which is keyed by field name. */
export function renderCountColumns(
  labels: Record<string, string>,
): ReactElement[] {
  return Object.entries(labels).map(([source, label]) => (
    <DataTable.NumberCol
      key={source}
      source={source}
      label={label}
      locales="pt-BR"
    />
  ));
}
