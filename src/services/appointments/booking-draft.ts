import type {
  BookableProfessionalRead,
  FreeSlot,
  ProcedureDetail,
  Specialty,
} from '../api/endpoints.generated';

export const BOOKING_STEPS = [
  'specialty',
  'professional',
  'procedure',
  'schedule',
  'patient',
  'review',
] as const;

export type BookingStep = (typeof BOOKING_STEPS)[number];

export interface Patient {
  /** Null for the member. */
  dependentId: string | null;
  name: string;
}

export interface BookingChoices {
  specialty: Specialty;
  professional: BookableProfessionalRead;
  procedure: ProcedureDetail;
  day: string;
  slot: FreeSlot;
  patient: Patient;
}

export type BookingDraft = Partial<BookingChoices>;

/** Applies `changes`, and drops the later choices that depended on a replaced one. */
export function updateDraft(
  draft: BookingDraft,
  changes: BookingDraft,
): BookingDraft {
  const next = { ...draft, ...changes };
  const { specialty, professional, procedure, day, patient } = next;

  if (specialty !== draft.specialty) {
    return { patient, specialty };
  }
  if (professional?.id !== draft.professional?.id) {
    return { patient, specialty, professional };
  }
  if (procedure?.id !== draft.procedure?.id) {
    return { patient, specialty, professional, procedure };
  }
  if (day !== draft.day) {
    return { ...next, slot: changes.slot };
  }
  return next;
}
