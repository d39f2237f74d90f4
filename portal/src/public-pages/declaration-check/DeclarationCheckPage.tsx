import { FileSearch } from 'lucide-react';
import { useEffect, useState, type FormEvent, type ReactElement } from 'react';

import { Prompt } from '../Prompt';
import { PublicLayout } from '../PublicLayout';
import { DeclarationVerdict } from './DeclarationVerdict';

/** A document's QR code opens this page with its verification code as the URL's fragment. */
export function DeclarationCheckPage(): ReactElement {
  const [code, setCode] = useState(location.hash.slice(1));
  const [attemptCount, setAttemptCount] = useState(0);

  // Scanning a second document can reuse the tab and change only the fragment.
  useEffect(() => {
    const readFragment = (): void => setCode(location.hash.slice(1));
    addEventListener('hashchange', readFragment);
    return () => removeEventListener('hashchange', readFragment);
  }, []);

  function submitCode(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    setCode(String(new FormData(event.currentTarget).get('code')));
    setAttemptCount(attemptCount + 1);
  }

  return (
    <PublicLayout title="Conferir declaração">
      <div aria-live="polite">
        {code ? (
          <DeclarationVerdict key={`${attemptCount} ${code}`} code={code} />
        ) : (
          <Prompt
            icon={FileSearch}
            text="Digite o código que está no rodapé da declaração."
          />
        )}
      </div>
      <form className="stack" onSubmit={submitCode}>
        <label className="field">
          Código de verificação
          <input
            key={code}
            name="code"
            defaultValue={code}
            required
            maxLength={40}
            autoCapitalize="characters"
            autoComplete="off"
            placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
          />
        </label>
        <button className={code ? 'button secondary' : 'button'}>
          Conferir
        </button>
      </form>
    </PublicLayout>
  );
}
