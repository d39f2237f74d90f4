import { useEffect, useRef, type FormEvent, type ReactElement } from 'react';

interface CodeFormProps {
  onCode: (code: string) => void;
}

/** Receives a typed registration number, or a USB scanner's keystrokes and final Enter. */
export function CodeForm({ onCode }: CodeFormProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);

  // Sends typed characters here wherever the focus is. `autoFocus` would open a phone's keyboard.
  useEffect(() => {
    function focusInput({
      key,
      target,
      ctrlKey,
      metaKey,
    }: KeyboardEvent): void {
      if (
        /^\w$/.test(key) &&
        !ctrlKey &&
        !metaKey &&
        !(target instanceof HTMLInputElement)
      ) {
        inputRef.current!.focus();
      }
    }
    document.addEventListener('keydown', focusInput);
    return () => document.removeEventListener('keydown', focusInput);
  }, []);

  function submitCode(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    // A scanner with the US layout types "}" for "|" on a Brazilian ABNT2 keyboard.
    onCode(inputRef.current!.value.replaceAll('}', '|'));
    event.currentTarget.reset();
  }

  return (
    <form className="inline-form" onSubmit={submitCode}>
      <label className="field">
        Leitor USB ou matrícula
        <input
          ref={inputRef}
          required
          maxLength={200}
          inputMode="numeric"
          autoComplete="off"
          placeholder="Ex.: 012345"
        />
      </label>
      <button className="button secondary">Validar</button>
    </form>
  );
}
