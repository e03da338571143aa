import type { HealthSample } from '@seaglass/domain/health';

import { type SampleQuery, createHealthService } from '@/services/health-service';

import { type LiveData, createLiveData } from './core/live-data';
import type { PortalContext } from './portal-stores';

export interface PortalHealthStore {
  /** The result belongs to its caller, so the data goes when consent ends or the page closes. */
  createSamples(patientId: string, query: SampleQuery): LiveData<HealthSample[]>;
}

export function createPortalHealthStore({ dependencies }: PortalContext): PortalHealthStore {
  return {
    createSamples: (patientId, query) =>
      createLiveData((observer) =>
        createHealthService(dependencies.server, patientId).subscribeToSamples(query, observer)
      ),
  };
}
