import { useCallback, type ReactElement } from 'react';

import { formatDate, formatTime } from '../../../../src/utils/dates';
import { ApiError } from '../../api/api-error';
import { api, unwrapData } from '../../api/client';
import { Prompt } from '../Prompt';
import { useAsyncResult } from '../use-async-result';
import { Verdict } from '../Verdict';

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
      <Verdict
        isPositive
        title="Declaração autêntica"
        explanation={`Emitida por ${unionName} em ${formatDate(issuedAt)}, às ${formatTime(issuedAt)}.`}
      >
        <div className="stack" style={{ padding: 20 }}>
          <h2>{type}</h2>
          <p style={{ whiteSpace: 'pre-line' }}>{text}</p>
          <p className="notice info">
            Compare com o documento: o texto deve ser igual a este.
          </p>
        </div>
      </Verdict>
    );
  }
  if (error instanceof ApiError && error.code === 'not_found') {
    return (
      <Verdict
        isPositive={false}
        title="Código não encontrado"
        explanation="Confira o código. Se estiver certo, fale com o sindicato."
      />
    );
  }
  return error ? (
    <p className="notice warning">{error.message}</p>
  ) : (
    <Prompt text="Conferindo…" />
  );
}
