import type { Appointment } from '@seaglass/domain/appointment';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { type LiveResult, useLiveData } from '@/hooks/use-live-data';
import type { AppointmentStore } from '@/stores/appointment-store';

/** The appointment that the route names. Null when it is missing or is somebody else's. */
export function useAppointment(store: AppointmentStore): LiveResult<Appointment | null> {
  const { appointmentId } = useLocalSearchParams<{ appointmentId: string }>();
  const liveData = useMemo(
    () => store.createAppointmentData(appointmentId),
    [store, appointmentId]
  );
  const result = useLiveData(liveData);
  return result.error?.reason === 'permission_denied' ? { ...result, data: null } : result;
}
