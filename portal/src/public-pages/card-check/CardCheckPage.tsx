import { Camera, ScanQrCode } from 'lucide-react';
import { useRef, useState, type ReactElement } from 'react';
import { api, unwrapData, type Schemas } from '../../api/client';
import { PublicLayout } from '../PublicLayout';
import { CameraScanner } from './CameraScanner';
import { CardCheckResult } from './CardCheckResult';
import { CodeForm } from './CodeForm';
import { readPartnerKey } from './partner-key-storage';
import { PartnerKeySettings } from './PartnerKeySettings';

type PageState =
  | { step: 'idle' | 'scanning' | 'checking' }
  | { step: 'checked'; check: Schemas['CardCheck'] }
  | { step: 'failed'; message: string };

function requestCardCheck(code: string): Promise<Schemas['CardCheck']> {
  const key = readPartnerKey()?.key;
  return unwrapData(
    api.POST('/web/card-checks', {
      body: { code },
      headers: { 'X-Partner-Key': key },
    }),
  );
}

export function CardCheckPage(): ReactElement {
  const [state, setState] = useState<PageState>({ step: 'idle' });
  const latestCheckNumber = useRef(0);

  async function checkCode(code: string): Promise<void> {
    const checkNumber = ++latestCheckNumber.current;
    setState({ step: 'checking' });
    const outcome = await requestCardCheck(code).then(
      (check): PageState => ({ step: 'checked', check }),
      (error: Error): PageState => ({ step: 'failed', message: error.message }),
    );
    // A slow response for the previous customer must not replace this one's.
    if (checkNumber === latestCheckNumber.current) {
      setState(outcome);
    }
  }

  return (
    <PublicLayout title="Validar carteirinha">
      <div role="status">
        {state.step === 'idle' && (
          <div className="viewfinder-placeholder">
            <span className="scan-disc">
              <ScanQrCode size={44} />
            </span>
            Peça ao sócio para abrir a carteirinha no aplicativo e leia o código
            QR.
          </div>
        )}
        {state.step === 'checking' && (
          <p className="viewfinder-placeholder">Consultando o sindicato…</p>
        )}
        {state.step === 'checked' && <CardCheckResult check={state.check} />}
        {state.step === 'failed' && (
          <p className="notice warning">{state.message}</p>
        )}
      </div>
      {state.step === 'scanning' ? (
        <CameraScanner
          onCode={checkCode}
          onClose={() => setState({ step: 'idle' })}
        />
      ) : (
        <button
          className="button"
          onClick={() => setState({ step: 'scanning' })}
        >
          <Camera size={22} />
          {state.step === 'checked'
            ? 'Ler outra carteirinha'
            : 'Ler com a câmera'}
        </button>
      )}
      <CodeForm onCode={checkCode} />
      <PartnerKeySettings />
    </PublicLayout>
  );
}
