import { isAxiosError } from 'axios';
import type { ErrorCode, ErrorResponse } from './endpoints.generated';

/** Failures for which the API sent no error body. */
type TransportErrorCode = 'network_error' | 'timeout' | 'unexpected_error';

export interface ApiError extends Partial<Omit<ErrorResponse, 'code'>> {
  code: ErrorCode | TransportErrorCode;
  /** The HTTP status; absent when no response arrived. */
  status?: number;
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ApiError> | undefined>(error)) {
    return { code: 'unexpected_error' };
  }
  if (!error.response) {
    return { code: error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error' };
  }
  const { status, data } = error.response;
  // A proxy or a captive portal answers with a page, which has no code.
  return data?.code
    ? { ...data, code: data.code, status }
    : { code: 'unexpected_error', status };
}

/** Narrows a query's `error` or the rejection of a mutation's `unwrap()`. */
export function readApiError(error: unknown): ApiError {
  const hasCode = error instanceof Object && 'code' in error;
  return hasCode ? (error as ApiError) : { code: 'unexpected_error' };
}

/** Whether the API itself rejected the request, so that it certainly had no effect. */
export function isRefusal({ code, status }: ApiError): boolean {
  return code !== 'unexpected_error' && status !== undefined && status < 500;
}

/** Whether the API confirmed that the record does not exist. */
export function isNotFound(error: unknown): boolean {
  const apiError = readApiError(error);
  return isRefusal(apiError) && apiError.status === 404;
}
