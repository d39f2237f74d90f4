import { getErrorText, getFieldErrorText, type ErrorBody } from './error-texts';

/** Screen text by field path. react-admin's forms show `root.serverError` as a notification. */
export type FormErrors = Record<string, string>;

/** A failed request. `message` is Portuguese screen text. `status` is 0 without a response. */
export class ApiError extends Error {
  readonly code: string;
  /** Where react-admin's forms read a failure. Without `errors` they count the save as successful. */
  readonly body: { errors: FormErrors };

  constructor(
    readonly status: number,
    details: ErrorBody,
  ) {
    super(getErrorText(details));
    this.code = details.code;
    const fieldErrors = Object.entries(details.fieldErrors ?? {}).map(
      ([path, code]) => [path, getFieldErrorText(code)],
    );
    this.body = {
      errors: {
        ...Object.fromEntries(fieldErrors),
        'root.serverError': this.message,
      },
    };
  }

  /** Whether the server may have committed the request. */
  get isOutcomeUnknown(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}

export async function readApiError(response: Response): Promise<ApiError> {
  // A reverse proxy's error page is not JSON.
  const body: ErrorBody = await response
    .json()
    .catch(() => ({ code: 'network_error' }));
  return new ApiError(response.status, body);
}

export function isUnauthenticated(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unauthenticated';
}

/** Returns `error` as a react-admin form's `onSubmit` resolves a failure. */
export function getFormErrors(error: Error): FormErrors | undefined {
  return error instanceof ApiError
    ? error.body.errors
    : { 'root.serverError': error.message };
}
