import { FileUp } from 'lucide-react';
import type { ReactElement } from 'react';
import { LinkButton } from '../../components/actions/LinkButton';
import { getUploadPath } from './import-queries';

interface ImportButtonProps {
  /** The name of an import kind of the server. */
  kind: string;
  label: string;
}

/** Opens the import wizard. */
export function ImportButton({ kind, label }: ImportButtonProps): ReactElement {
  return <LinkButton to={getUploadPath(kind)} label={label} icon={FileUp} />;
}

export function MemberImportButton(): ReactElement {
  return <ImportButton kind="members" label="Importar" />;
}
