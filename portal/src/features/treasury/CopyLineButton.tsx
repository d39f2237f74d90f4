import { Button } from '@mui/material';
import { Copy } from 'lucide-react';
import type { ReactElement } from 'react';
import { useNotify } from 'react-admin';

export function CopyLineButton({
  digitalLine,
}: {
  digitalLine: string;
}): ReactElement {
  const notify = useNotify();

  function copyLine(): void {
    navigator.clipboard.writeText(digitalLine).then(
      () => notify('Linha digitável copiada.'),
      () => notify('O navegador não deixou copiar.', { type: 'error' }),
    );
  }

  return (
    <Button size="small" startIcon={<Copy />} onClick={copyLine}>
      Copiar linha
    </Button>
  );
}
