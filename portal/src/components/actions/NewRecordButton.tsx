import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useResourceContext } from 'react-admin';
import { LinkButton } from './LinkButton';

/** Opens the creation form of the page's resource. */
export function NewRecordButton({ label }: { label: string }): ReactElement {
  const resource = useResourceContext();
  return (
    <LinkButton
      to={`/${resource}/create`}
      label={label}
      icon={Plus}
      variant="contained"
    />
  );
}
