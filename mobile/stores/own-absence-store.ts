import { type OwnAbsenceService, createOwnAbsenceService } from '@/services/own-absence-service';

import type { PortalContext } from './portal-stores';

/** Holds no state: the current absence is a field of the signed-in user. */
export function createOwnAbsenceStore({ dependencies }: PortalContext): OwnAbsenceService {
  return createOwnAbsenceService(dependencies.server);
}
