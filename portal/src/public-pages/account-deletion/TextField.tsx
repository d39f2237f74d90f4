import { useId, type ComponentProps, type ReactElement } from 'react';

interface TextFieldProps extends ComponentProps<'input'> {
  label: string;
  errorText: string | undefined;
}

export function TextField({
  label,
  errorText,
  ...inputProps
}: TextFieldProps): ReactElement {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <input
        id={id}
        aria-invalid={errorText !== undefined}
        aria-describedby={errorText && `${id}-error`}
        {...inputProps}
      />
      {errorText && (
        <p id={`${id}-error`} role="alert" className="field-error">
          {errorText}
        </p>
      )}
    </div>
  );
}
