import {
  type Appointment,
  type AppointmentStatus,
  sortByStart,
} from '@seaglass/domain/appointment';
import { addDays, getLocalDate, getTimestamp } from '@seaglass/domain/time';
import { useMemo } from 'react';

import { type LiveResult, useLiveData } from '@/hooks/use-live-data';
import { useLocalTime } from '@/hooks/use-local-time';
import { usePortalStore } from '@/hooks/use-portal';
import { createAppointmentStore } from '@/stores/appointment-store';

const AGENDA_STATUSES: AppointmentStatus[] = ['confirmed', 'in_progress', 'completed', 'no_show'];

function filterResult(
  result: LiveResult<Appointment[]>,
  predicate: (appointment: Appointment) => boolean
): LiveResult<Appointment[]> {
  return { ...result, data: result.data && sortByStart(result.data.filter(predicate)) };
}

/** Today's appointments, including those that are over. */
export function useAgenda(): LiveResult<Appointment[]> {
  const store = usePortalStore(createAppointmentStore);
  const { today, timezone } = useLocalTime();
  const liveData = useMemo(
    () =>
      store.createPeriodData({
        startAt: getTimestamp(today, '00:00', timezone),
        endAt: getTimestamp(addDays(today, 1), '00:00', timezone),
      }),
    [store, today, timezone]
  );
  return filterResult(useLiveData(liveData), ({ status }) => AGENDA_STATUSES.includes(status));
}

export function useRequests(): LiveResult<Appointment[]> {
  const result = useLiveData(usePortalStore(createAppointmentStore).active);
  return filterResult(result, ({ status }) => status === 'requested');
}

/** The confirmed appointments that today's agenda does not list. */
export function useOtherConfirmedAppointments(): LiveResult<Appointment[]> {
  const result = useLiveData(usePortalStore(createAppointmentStore).active);
  const { today, timezone } = useLocalTime();
  return filterResult(
    result,
    ({ status, startAt }) => status !== 'requested' && getLocalDate(startAt, timezone) !== today
  );
}

/** Null until the count is known. */
export function useRequestCount(): number | null {
  return useRequests().data?.length ?? null;
}
