import { type Appointment, getJoinWindow, sortByStart } from '@seaglass/domain/appointment';

import { useCurrentTime } from '@/hooks/use-current-time';
import { useLiveData } from '@/hooks/use-live-data';
import { usePatientStores } from '@/hooks/use-patient';

/** The patient's next appointment, null when there is none, and undefined until it is known. */
export function useNextAppointment(): Appointment | null | undefined {
  const { data } = useLiveData(usePatientStores().appointment.active);
  const now = useCurrentTime();
  // Offline, the cache can hold an appointment whose time has passed.
  return data && (sortByStart(data).find((item) => now < getJoinWindow(item).closesAt) ?? null);
}
