import { useState, type FormEvent, type ReactElement } from 'react';

import { extractDigits, formatCpf } from '../../../../src/utils/masks';
import {
  isValidCpf,
  isValidEmail,
  isValidPhone,
} from '../../../../src/utils/validation';
import { api } from '../../api/client';
import { TextField } from './TextField';

export function DeletionForm({ onSent }: { onSent: () => void }): ReactElement {
  const [cpf, setCpf] = useState('');
  const [contact, setContact] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const [isSending, setIsSending] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isCpfValid = isValidCpf(cpf);
  const isContactValid = isValidPhone(contact) || isValidEmail(contact);

  async function sendRequest(event: FormEvent): Promise<void> {
    event.preventDefault();
    setIsSubmitted(true);
    setErrorText(undefined);
    if (!isCpfValid || !isContactValid) {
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
      <TextField
        label="CPF"
        errorText={
          isSubmitted && !isCpfValid
            ? 'CPF inválido. Confira os números.'
            : undefined
        }
        inputMode="numeric"
        placeholder="000.000.000-00"
        value={cpf}
        onChange={({ target }) => setCpf(formatCpf(target.value))}
      />
      <TextField
        label="Telefone ou e-mail para contato"
        errorText={
          isSubmitted && !isContactValid
            ? 'Informe um e-mail ou um telefone com DDD.'
            : undefined
        }
        maxLength={120}
        autoCapitalize="none"
        value={contact}
        onChange={({ target }) => setContact(target.value)}
      />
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
