import { CircleCheckBig, CircleX } from 'lucide-react';
import { useCallback, type ReactElement } from 'react';

import { formatDate, formatTime } from '../../../../src/utils/dates';
import { ApiError } from '../../api/api-error';
import { api, unwrapData } from '../../api/client';
import { useAsyncResult } from '../use-async-result';

export function DeclarationVerdict({ code }: { code: string }): ReactElement {
  const { data: declaration, error } = useAsyncResult(
    useCallback(
      () => unwrapData(api.POST('/web/declaration-checks', { body: { code } })),
      [code],
    ),
  );

  if (declaration) {
    const { unionName, type, text, issuedAt } = declaration;
    return (
      <section className="card result">
        <div className="verdict success">
          <CircleCheckBig size={64} />
          <h2>Declaração autêntica</h2>
          <p>
            Emitida por {unionName} em {formatDate(issuedAt)}, às{' '}
            {formatTime(issuedAt)}.
          </p>
        </div>
        <div className="stack" style={{ padding: 20 }}>
          <h2>{type}</h2>
          <p style={{ whiteSpace: 'pre-line' }}>{text}</p>
          <p className="notice info">
            Compare com o documento: o texto deve ser igual a este.
          </p>
        </div>
      </section>
    );
  }
  if (error instanceof ApiError && error.code === 'not_found') {
    return (
      <section className="card result">
        <div className="verdict danger">
          <CircleX size={64} />
          <h2>Código não encontrado</h2>
          <p>Confira o código. Se estiver certo, fale com o sindicato.</p>
        </div>
      </section>
    );
  }
  return (
    <p className={`notice ${error ? 'warning' : 'info'}`}>
      {error?.message ?? 'Conferindo…'}
    </p>
  );
}
