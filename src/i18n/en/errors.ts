import type { errors as portugueseErrors } from '../pt-BR/errors';

export const errors: typeof portugueseErrors = {
  account_locked: 'Too many attempts. Wait a few minutes.',
  conflict: 'This changed while you were editing. Check it and try again.',
  declaration_type_unavailable:
    'This declaration is no longer offered. Choose another.',
  dependent_not_found: 'This dependent is no longer on your record.',
  image_too_large: 'The photo is too large. Choose another.',
  invalid_access_code: 'Wrong or expired code. Check it or ask for another.',
  invalid_credentials: 'CPF or password incorrect',
  invalid_image: 'We could not read this photo. Choose another.',
  invalid_refresh_token: 'Your session ended. Sign in again.',
  link_expired: 'This link has expired. Try again.',
  network_error: 'We could not reach the union. Check your connection.',
  not_found: 'This is no longer available',
  payload_too_large: 'This is too large to send.',
  rate_limited: 'Too many requests. Try again later.',
  service_unavailable: "The union's system is down. Try again shortly.",
  timeout: 'The connection is slow. Try again.',
  too_many_open_declarations:
    'You already have 10 requests in progress. Wait for an answer to one.',
  unauthenticated: 'Your session ended. Sign in again.',
  unexpected_error: 'Something went wrong. Try again in a moment.',
  validation_failed: 'Check the details and try again.',
};
