import type { errors as portugueseErrors } from '../pt-BR/errors';

export const errors: typeof portugueseErrors = {
  account_locked: 'Too many attempts. Wait a few minutes.',
  agreement_outdated:
    'The agreement has changed. Read the new version and accept again.',
  already_member: 'You are already a member, sign in',
  application_pending:
    'We already have an application with this CPF. Wait for the answer by e-mail.',
  appointment_closed: 'This appointment is already closed.',
  appointment_limit_reached:
    'This patient already has two appointments in this specialty.',
  appointment_overlap: 'This patient has another appointment at this time.',
  cancellation_too_late: 'Contact the union to cancel',
  conflict: 'This changed while you were editing. Check it and try again.',
  declaration_type_unavailable:
    'This declaration is no longer offered. Choose another.',
  dependent_limit_reached:
    'You already have 20 dependents, which is the limit.',
  dependent_not_found: 'This dependent is no longer on your record.',
  image_too_large: 'The photo is too large. Choose another.',
  invalid_access_code: 'Wrong or expired code. Check it or ask for another.',
  invalid_credentials: 'CPF or password incorrect',
  invalid_image: 'We could not read this photo. Choose another.',
  invalid_refresh_token: 'Your session ended. Sign in again.',
  link_expired: 'This link has expired. Try again.',
  member_not_active:
    'Your membership is not active. Contact the union to sort it out.',
  network_error: 'We could not reach the union. Check your connection.',
  not_found: 'This is no longer available',
  payload_too_large: 'The file is too large.',
  photo_already_set:
    'Your card already has a photo. To replace it, contact the union.',
  procedure_not_offered: 'This procedure is not offered at this time.',
  rate_limited: 'Too many requests. Try again later.',
  service_unavailable: "The union's system is down. Try again shortly.",
  slip_not_applicable: 'This fee no longer needs a slip.',
  slot_taken: 'This time is no longer available',
  slot_too_short: 'This time is too short for the procedure. Choose another.',
  slot_too_soon: 'Book more than 2 hours ahead.',
  slot_unavailable: 'The clinic closed this time. Choose another.',
  timeout: 'The connection is slow. Try again.',
  too_many_open_declarations:
    'You already have 10 requests in progress. Wait for an answer to one.',
  treasury_busy: 'The treasury is updating fees. Try again in a minute.',
  unauthenticated: 'Your session ended. Sign in again.',
  unexpected_error: 'Something went wrong. Try again in a moment.',
  validation_failed: 'Check the details and try again.',
};
