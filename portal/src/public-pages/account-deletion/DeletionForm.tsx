import { useState, type FormEvent, type ReactElement } from 'react';

import { extractDigits, formatCpf } from '../../../../src/utils/masks';
import {
  isValidCpf,
  isValidEmail,
  isValidPhone,
} from '../../../../src/utils/validation';
import { api } from '../../api/client';

function findInputError(cpf: string, contact: string): string | undefined {
  if (!isValidCpf(cpf)) {
    return 'CPF inválido. Confira os números.';
  }
  if (!isValidPhone(contact) && !isValidEmail(contact)) {
    return 'Informe um e-mail ou um telefone com DDD.';
  }
}

export function DeletionForm({ onSent }: { onSent: () => void }): ReactElement {
  const [cpf, setCpf] = useState('');
  const [contact, setContact] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const [isSending, setIsSending] = useState(false);

  async function sendRequest(event: FormEvent): Promise<void> {
    event.preventDefault();
    const inputError = findInputError(cpf, contact);
    setErrorText(inputError);
    if (inputError) {
      return;
    }
    setIsSending(true);
    await api
      .POST('/web/deletion-requests', {
        body: { cpf: extractDigits(cpf), contact },
      })
      .then(onSent, (error: Error) => setErrorText(error.message));
    setIsSending(false);
  }

  return (
    <form className="stack" onSubmit={sendRequest}>
      <h2>Pedir por aqui</h2>
      <label className="field">
        CPF
        <input
          required
          inputMode="numeric"
          placeholder="000.000.000-00"
          value={cpf}
          onChange={({ target }) => setCpf(formatCpf(target.value))}
        />
      </label>
      <label className="field">
        Telefone ou e-mail para contato
        <input
          required
          maxLength={120}
          autoCapitalize="none"
          value={contact}
          onChange={({ target }) => setContact(target.value)}
        />
      </label>
      <p className="caption">
        Nada é apagado antes de o sindicato confirmar que o pedido é seu.
      </p>
      {errorText && (
        <p role="alert" className="notice danger">
          {errorText}
        </p>
      )}
      <button className="button" disabled={isSending}>
        Pedir exclusão da conta
      </button>
    </form>
  );
}
