import { Alert } from '@mui/material';
import { WifiOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { useIsOffline } from 'react-admin';

export function OfflineBanner(): ReactElement | null {
  if (!useIsOffline()) {
    return null;
  }
  return (
    <Alert
      severity="warning"
      square
      icon={<WifiOff size={20} />}
      sx={{
        position: 'sticky',
        top: 0,
        zIndex: 'appBar',
        justifyContent: 'center',
        alignItems: 'center',
      }}
    >
      <b>Sem internet.</b> Deixe esta página aberta e salve quando a conexão
      voltar.
    </Alert>
  );
}
