export interface ErrorBody {
  code: string;
  fieldErrors?: { field: string; code: string }[];
  [detail: string]: unknown;
}

/** Screen text by error or field error code. A function receives the response body. */
export type ErrorTexts = Record<string, string | ((body: ErrorBody) => string)>;

const commonErrorTexts: ErrorTexts = {
  network_error:
    'Sem conexão com o servidor. Confira a internet e tente de novo.',
};

const featureErrorTexts = import.meta.glob<ErrorTexts>(
  '../features/*/error-texts.ts',
  {
    eager: true,
    import: 'errorTexts',
  },
);

const errorTexts: ErrorTexts = Object.assign(
  {},
  commonErrorTexts,
  ...Object.values(featureErrorTexts),
);

function findText(body: ErrorBody): string | undefined {
  const text = errorTexts[body.code];
  return typeof text === 'function' ? text(body) : text;
}

export function getErrorText(body: ErrorBody): string {
  return findText(body) ?? 'Algo deu errado. Tente de novo em instantes.';
}

export function getFieldErrorText(code: string): string {
  return findText({ code }) ?? 'Confira este campo.';
}
