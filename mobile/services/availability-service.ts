import {
  type Availability,
  getSchedulePath,
  saveAvailabilityContract,
} from '@seaglass/domain/availability';

import type { Observer, ServerClient, Unsubscribe } from '@/adapters/server-client';

export interface AvailabilityService {
  subscribeToAvailability(observer: Observer<Availability | null>): Unsubscribe;
  saveAvailability(availability: Availability): Promise<unknown>;
}

export function createAvailabilityService(
  server: ServerClient,
  expertId: string
): AvailabilityService {
  return {
    subscribeToAvailability: (observer) =>
      server.subscribeToDocument(getSchedulePath(expertId), observer),
    saveAvailability: (availability) => server.call(saveAvailabilityContract, availability),
  };
}
