import { KeyRound } from 'lucide-react';
import { useState, type FormEvent, type ReactElement } from 'react';
import { api, unwrapData } from '../../api/client';
import {
  readPartnerKey,
  writePartnerKey,
  type SavedPartnerKey,
} from './partner-key-storage';

export function PartnerKeySettings({
  onSaved,
}: {
  onSaved: () => void;
}): ReactElement {
  const [savedKey, setSavedKey] = useState(readPartnerKey);
  const [typedKey, setTypedKey] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function saveKey(partnerKey: SavedPartnerKey | null): void {
    writePartnerKey(partnerKey);
    setSavedKey(partnerKey);
    setTypedKey('');
    setErrorMessage(undefined);
  }

  function verifyTypedKey(event: FormEvent): void {
    event.preventDefault();
    const key = typedKey.replace(/[^0-9a-z]/gi, '');
    unwrapData(
      api.GET('/web/partner', { headers: { 'X-Partner-Key': key } }),
    ).then(
      ({ partnerName }) => {
        saveKey({ key, partnerName });
        onSaved();
      },
      (error: Error) => setErrorMessage(error.message),
    );
  }

  return (
    <details className="card partner-key">
      <summary>
        <KeyRound size={20} />
        {savedKey ? `Convênio: ${savedKey.partnerName}` : 'Chave do convênio'}
      </summary>
      <div className="stack">
        <p className="caption">
          O código QR dispensa chave. Para consultar pela matrícula ou pelo
          código de barras, use a chave que o sindicato entregou. Ela fica salva
          neste aparelho.
        </p>
        {savedKey ? (
          <button className="button secondary" onClick={() => saveKey(null)}>
            Remover a chave
          </button>
        ) : (
          <form className="inline-form" onSubmit={verifyTypedKey}>
            <label className="field">
              Chave de acesso
              <input
                required
                autoComplete="off"
                autoCapitalize="characters"
                value={typedKey}
                onChange={event => setTypedKey(event.target.value)}
              />
            </label>
            <button className="button secondary">Salvar</button>
          </form>
        )}
        {errorMessage && (
          <p role="alert" className="notice danger">
            {errorMessage}
          </p>
        )}
      </div>
    </details>
  );
}
