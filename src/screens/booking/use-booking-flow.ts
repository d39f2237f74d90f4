import { useState } from 'react';

import { useStepIndex } from '../../hooks';
import {
  BOOKING_STEPS,
  updateDraft,
  type BookingDraft,
  type BookingStep,
} from '../../services/appointments/booking-draft';

export interface BookingFlow {
  step: BookingStep;
  draft: BookingDraft;
  goToStep: (step: BookingStep) => void;
  changeDraft: (changes: BookingDraft) => void;
  /** Applies `changes` and opens the next step. */
  completeStep: (changes?: BookingDraft) => void;
}

/** The booking's step and choices. */
export function useBookingFlow(): BookingFlow {
  const [stepIndex, setStepIndex] = useStepIndex();
  const [draft, setDraft] = useState<BookingDraft>({});

  function changeDraft(changes: BookingDraft): void {
    setDraft(current => updateDraft(current, changes));
  }

  return {
    step: BOOKING_STEPS[stepIndex] ?? 'review',
    draft,
    changeDraft,
    goToStep: step => setStepIndex(BOOKING_STEPS.indexOf(step)),
    completeStep: (changes = {}) => {
      changeDraft(changes);
      setStepIndex(stepIndex + 1);
    },
  };
}
