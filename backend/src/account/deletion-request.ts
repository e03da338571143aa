import { COLLECTIONS } from '@seaglass/domain/core';

export interface DeletionRequest {
  id: string;
  patientId: string;
  requestedAt: number;
  purgeAt: number;
}

export function getDeletionRequestPath(patientId: string): string {
  return `${COLLECTIONS.deletionRequests}/${patientId}`;
}
