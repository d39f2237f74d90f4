import { Camera, ScanQrCode } from 'lucide-react';
import { useRef, useState, type ReactElement } from 'react';
import type { ApiError } from '../../api/api-error';
import { api, unwrapData, type Schemas } from '../../api/client';
import { Failure } from '../Failure';
import { Prompt } from '../Prompt';
import { PublicLayout } from '../PublicLayout';
import { CameraScanner } from './CameraScanner';
import { CardCheckResult } from './CardCheckResult';
import { CodeForm } from './CodeForm';
import { readPartnerKey } from './partner-key-storage';
import { PartnerKeySettings } from './PartnerKeySettings';

type PageState =
  | { step: 'idle' | 'scanning' | 'checking' }
  | { step: 'checked'; check: Schemas['CardCheck'] }
  | { step: 'failed'; code: string; error: ApiError };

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
      (error: ApiError): PageState => ({ step: 'failed', code, error }),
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
          <Prompt
            icon={ScanQrCode}
            text="Peça ao sócio para abrir a carteirinha no aplicativo e leia o código QR."
          />
        )}
        {state.step === 'checking' && (
          <Prompt text="Consultando o sindicato…" />
        )}
        {state.step === 'checked' && <CardCheckResult check={state.check} />}
        {state.step === 'failed' &&
          (state.error.isOutcomeUnknown ? (
            <Failure
              message={state.error.message}
              onRetry={() => checkCode(state.code)}
            />
          ) : (
            <p className="notice warning">{state.error.message}</p>
          ))}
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
      <PartnerKeySettings
        onSaved={() => state.step === 'failed' && checkCode(state.code)}
      />
    </PublicLayout>
  );
}
