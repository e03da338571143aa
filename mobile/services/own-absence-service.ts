import { type AbsenceDates, saveAbsenceContract } from '@seaglass/domain/absence';

import type { ServerClient } from '@/adapters/server-client';

export interface OwnAbsenceService {
  /** Null clears the absence. */
  saveAbsence(dates: AbsenceDates | null): Promise<void>;
}

export function createOwnAbsenceService(server: ServerClient): OwnAbsenceService {
  return {
    async saveAbsence(dates) {
      await server.call(saveAbsenceContract, { dates });
    },
  };
}
