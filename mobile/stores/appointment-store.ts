import type { Appointment } from '@seaglass/domain/appointment';
import type { AvailabilitySlot } from '@seaglass/domain/availability';

import type { PortalDependencies } from '@/adapters/dependencies';
import {
  type AppointmentCommands,
  type Period,
  createAppointmentService,
} from '@/services/appointment-service';

import {
  type LiveData,
  type PagedLiveData,
  createLiveData,
  createPagedLiveData,
} from './core/live-data';
import type { Session } from './core/session';
import type { StorageArea } from './core/storage-area';

const PAST_PAGE_SIZE = 20;
/** More than the slots of two days, so a page always holds at least one whole day. */
const SLOT_PAGE_SIZE = 100;

/** The signed-in patient's or expert's appointments. A command needs a connection. */
export interface AppointmentStore extends AppointmentCommands {
  /** Requested, confirmed and in progress, in no particular order. */
  active: LiveData<Appointment[]>;
  past: PagedLiveData<Appointment>;
  createAppointmentData(appointmentId: string): LiveData<Appointment | null>;
  createPeriodData(period: Period): LiveData<Appointment[]>;
  createSlotData(expertId: string): PagedLiveData<AvailabilitySlot>;
}

interface AppointmentContext {
  dependencies: Pick<PortalDependencies, 'server' | 'clock'>;
  session: Session;
  /** Absent in the portal, which stores no patient data in the browser. */
  cache?: StorageArea;
}

export function createAppointmentStore(context: AppointmentContext): AppointmentStore {
  const { dependencies, session, cache } = context;
  const service = createAppointmentService(dependencies.server, session);
  const active = createLiveData(
    service.subscribeToActive,
    cache && { cache, key: 'activeAppointments' }
  );
  const past = createPagedLiveData(
    PAST_PAGE_SIZE,
    service.subscribeToPast,
    cache && { cache, key: 'pastAppointments' }
  );

  function findListedAppointment(appointmentId: string): Appointment | undefined {
    const activeAppointments = active.store.getState().data ?? [];
    const pastAppointments = past.store.getState().data?.items ?? [];
    return [...activeAppointments, ...pastAppointments].find(({ id }) => id === appointmentId);
  }

  return {
    ...service.commands,
    active,
    past,
    createAppointmentData(appointmentId) {
      const liveData = createLiveData<Appointment | null>((observer) =>
        service.subscribeToAppointment(appointmentId, observer)
      );
      // The cached lists let the detail screen open at once, and offline.
      liveData.store.setState({ data: findListedAppointment(appointmentId) });
      return liveData;
    },
    createPeriodData: (period) =>
      createLiveData((observer) => service.subscribeToPeriod(period, observer)),
    createSlotData(expertId) {
      const startAt = dependencies.clock.getCurrentTime();
      return createPagedLiveData(SLOT_PAGE_SIZE, (limit, observer) =>
        service.subscribeToSlots({ expertId, startAt, limit }, observer)
      );
    },
  };
}
