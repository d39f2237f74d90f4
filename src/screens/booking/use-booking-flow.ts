import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useStackNavigation } from '../../hooks';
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

/** The booking's step and choices. Going back, by any means, opens the previous step. */
export function useBookingFlow(): BookingFlow {
  const navigation = useStackNavigation();
  const [stepIndex, setStepIndex] = useState(0);
  const [draft, setDraft] = useState<BookingDraft>({});

  usePreventRemove(stepIndex > 0, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') {
      setStepIndex(stepIndex - 1);
    } else {
      navigation.dispatch(action);
    }
  });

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
