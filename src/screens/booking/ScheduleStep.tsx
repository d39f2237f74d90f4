import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  LoadingRegion,
  PillButton,
  QueryView,
  Skeleton,
} from '../../components';
import { appointmentsApi } from '../../services/appointments/appointments-api';
import type { BookingChoices } from '../../services/appointments/booking-draft';
import { getSlotDay } from '../../services/appointments/calendar';
import BookingStepLayout from './BookingStepLayout';
import ChosenProfessional from './ChosenProfessional';
import NoSlotsView from './NoSlotsView';
import SlotPicker from './SlotPicker';
import type { BookingFlow } from './use-booking-flow';

interface ScheduleStepProps extends Pick<
  BookingChoices,
  'professional' | 'procedure'
> {
  flow: BookingFlow;
}

function ScheduleStep({
  flow,
  professional,
  procedure,
}: ScheduleStepProps): React.JSX.Element {
  const { t } = useTranslation();
  const query = appointmentsApi.useListSlotsQuery({
    professionalId: professional.id,
    procedureId: procedure.id,
  });
  const slots = query.currentData?.items ?? [];
  const freeDays = [...new Set(slots.map(getSlotDay))];
  const day = freeDays.find(item => item === flow.draft.day) ?? freeDays[0];
  const slot = slots.find(item => item.id === flow.draft.slot?.id);
  const duration = t('booking.duration', { minutes: procedure.durationMin });

  return (
    <BookingStepLayout
      step="schedule"
      // Until a time is chosen, a short screen needs this space to show the times.
      footer={
        slot && (
          <PillButton
            label={t('common.continue')}
            onPress={() => flow.completeStep()}
          />
        )
      }
    >
      <ChosenProfessional
        professional={professional}
        subtitle={`${procedure.name} · ${duration}`}
        onChange={() => flow.goToStep('professional')}
      />
      <QueryView
        query={query}
        skeleton={
          <LoadingRegion>
            <Skeleton height={320} />
          </LoadingRegion>
        }
      >
        {() =>
          day ? (
            <SlotPicker
              slots={slots}
              freeDays={freeDays}
              day={day}
              selectedSlot={slot}
              onChange={flow.changeDraft}
            />
          ) : (
            <NoSlotsView />
          )
        }
      </QueryView>
    </BookingStepLayout>
  );
}

export default ScheduleStep;
