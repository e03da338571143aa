import {
  APPOINTMENT_ERROR_MESSAGES,
  hasReachedAppointmentLimit,
} from '@seaglass/domain/appointment';
import { getAssignedExpertName } from '@seaglass/domain/patient';
import { formatDate } from '@seaglass/domain/time';
import { getShortName } from '@seaglass/domain/user';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { PatientScreen } from '@/components/layout/PatientScreen';
import { useGoBack } from '@/components/layout/use-go-back';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { useLiveData } from '@/hooks/use-live-data';
import { usePatient, usePatientStores } from '@/hooks/use-patient';

import { OFFLINE_MESSAGE } from './appointment-copy';
import { BookingFooter } from './BookingFooter';
import { ExpertSummary } from './ExpertSummary';
import { SlotPicker } from './SlotPicker';
import { useAppointmentTime } from './use-appointment-time';
import { useSlotSelection } from './use-slot-selection';

/** Requests an appointment, or moves the one that the `rescheduleId` parameter names. */
export function BookAppointmentScreen(): ReactNode {
  const { rescheduleId } = useLocalSearchParams<{ rescheduleId?: string }>();
  const router = useRouter();
  const goBack = useGoBack();
  const patient = usePatient();
  const { appointment: store } = usePatientStores();
  const { data: appointments = [] } = useLiveData(store.active);
  const { now, formatStart } = useAppointmentTime();

  const selection = useSlotSelection(async ({ slot, appointmentId }) => {
    if (rescheduleId) await store.reschedule(rescheduleId, slot.id);
    else await store.book({ appointmentId, patientId: patient.id, slotId: slot.id });
    playSuccessHaptic();
    if (rescheduleId) goBack();
    else router.replace(`/appointments/${appointmentId}`);
  });

  const screenProps = {
    title: rescheduleId ? 'Move your visit' : 'Book a visit',
    offlineMessage: OFFLINE_MESSAGE,
  };
  const expertName = getAssignedExpertName(patient);
  if (!patient.assignedExpertId || !expertName) {
    return (
      <PatientScreen {...screenProps}>
        <EmptyState
          illustration="people"
          title="No expert yet"
          message="You can book a visit once your clinic has assigned you an expert."
          action={{ label: 'Go back', onPress: goBack }}
        />
      </PatientScreen>
    );
  }

  const otherStartTimes = appointments
    .filter(({ id }) => id !== rescheduleId)
    .map(({ startAt }) => startAt);
  // With a slot selected, the appointment that reaches the limit can be the one being booked.
  if (!selection.selectedSlot && hasReachedAppointmentLimit(otherStartTimes, now)) {
    return (
      <PatientScreen {...screenProps}>
        <EmptyState
          illustration="calendar"
          title="Your next visits are booked"
          message={APPOINTMENT_ERROR_MESSAGES.appointment_limit}
          action={{ label: 'See my visits', onPress: () => router.dismissTo('/appointments') }}
        />
      </PatientScreen>
    );
  }

  const shortName = getShortName(expertName);
  const currentStartAt = appointments.find(({ id }) => id === rescheduleId)?.startAt;
  const hint = rescheduleId
    ? `This frees your current time. ${shortName} will confirm the new one.`
    : `${shortName} will confirm your request.`;
  return (
    <PatientScreen
      {...screenProps}
      isFooterRaised
      footer={<BookingFooter {...selection} hint={hint} submitLabel="Request this time" />}>
      <Card>
        <ExpertSummary expertName={expertName} />
      </Card>
      {currentStartAt && (
        <Banner icon="calendar-outline" message={`Now on ${formatStart(currentStartAt)}`} />
      )}
      {patient.expertAbsence && (
        <Banner
          message={`${shortName} is away until ${formatDate(patient.expertAbsence.endDate, 'long')}.`}
        />
      )}
      <SlotPicker
        store={store}
        expertId={patient.assignedExpertId}
        selectedSlot={selection.selectedSlot}
        onSelect={selection.selectSlot}
        emptyState={
          <EmptyState
            illustration="calendar"
            title="No open times right now"
            message={`You can ask ${shortName} for a time.`}
            action={{ label: 'Send a message', onPress: () => router.navigate('/messages') }}
          />
        }
      />
    </PatientScreen>
  );
}
