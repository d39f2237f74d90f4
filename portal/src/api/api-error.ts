import { getErrorText, getFieldErrorText, type ErrorBody } from './error-texts';

/** A failed request. `message` is Portuguese screen text. `status` is 0 without a response. */
export class ApiError extends Error {
  readonly code: string;
  /** `errors` holds screen text by field path, where react-admin's forms read it. */
  readonly body: { errors?: Record<string, string> } = {};

  constructor(
    readonly status: number,
    readonly details: ErrorBody,
  ) {
    super(getErrorText(details));
    this.code = details.code;
    if (details.fieldErrors) {
      this.body.errors = Object.fromEntries(
        Object.entries(details.fieldErrors).map(([path, code]) => [
          path,
          getFieldErrorText(code),
        ]),
      );
    }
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

export function isSessionExpired(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unauthenticated';
}

/** Returns the field errors of `error`, as a react-admin form's `onSubmit` resolves them. */
export function getFormErrors(
  error: unknown,
): Record<string, string> | undefined {
  return error instanceof ApiError ? error.body.errors : undefined;
}
