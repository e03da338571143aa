import {
  ADMIN_BATCH_SIZE,
  type AdminPatientFilter,
  type AdminPatientRow,
  type AffectedAppointment,
  type IssuedInvitation,
  NOT_INVITED_MESSAGE,
  type Page,
  type PageCursor,
  type StaffRow,
  splitIntoBatches,
} from '@seaglass/domain/admin';
import type { ClinicConfig } from '@seaglass/domain/consent';
import { AppError } from '@seaglass/domain/core';

import type { Unsubscribe } from '@/adapters/server-client';
import { createAccountService } from '@/services/account-service';
import { type AdminService, createAdminService } from '@/services/admin-service';

import { type LiveData, createLiveData, createRequestData } from './core/live-data';
import type { PortalContext } from './portal-stores';

export interface AssignmentRequest {
  patientIds: string[];
  expertId: string;
}

export interface AdminStore extends AdminService {
  staff: LiveData<StaffRow[]>;
  clinicConfig: LiveData<ClinicConfig | null>;
  /** Calls `listener` after each change that this admin makes, so that open lists can reload. */
  subscribeToChanges(listener: () => void): Unsubscribe;
  issueInvitation(userId: string): Promise<IssuedInvitation>;
  listPatientIds(filter: AdminPatientFilter): Promise<string[]>;
  /** These two take any number of patients. */
  listAffectedAppointments(request: AssignmentRequest): Promise<AffectedAppointment[]>;
  assignPatients(request: AssignmentRequest): Promise<number>;
}

export function createAdminStore({ dependencies: { server } }: PortalContext): AdminStore {
  const listeners = new Set<() => void>();
  const service = createAdminService(server, () => listeners.forEach((listener) => listener()));
  const staff = createRequestData(async () => (await service.listStaff({})).staff);
  listeners.add(staff.refresh);

  return {
    ...service,
    staff,
    clinicConfig: createLiveData(createAccountService(server).subscribeToClinicConfig),
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async issueInvitation(userId) {
      const [invitation] = (await service.issueInvitations({ userIds: [userId] })).invitations;
      if (invitation) return invitation;
      throw new AppError('not_invited', 'userId names no invited user', {
        userMessage: NOT_INVITED_MESSAGE,
      });
    },
    async listPatientIds(filter) {
      const patientIds: string[] = [];
      let cursor: PageCursor = null;
      do {
        const page: Page<AdminPatientRow> = await service.listPatients({ ...filter, cursor });
        patientIds.push(...page.rows.map((row) => row.id));
        cursor = page.nextCursor;
      } while (cursor);
      return patientIds;
    },
    async listAffectedAppointments({ patientIds, expertId }) {
      const previews = await Promise.all(
        splitIntoBatches(patientIds, ADMIN_BATCH_SIZE).map((batch) =>
          service.previewAssignment({ patientIds: batch, expertId })
        )
      );
      return previews
        .flatMap((preview) => preview.appointments)
        .sort((first, second) => first.startAt - second.startAt);
    },
    async assignPatients({ patientIds, expertId }) {
      let assignedCount = 0;
      for (const batch of splitIntoBatches(patientIds, ADMIN_BATCH_SIZE)) {
        assignedCount += (await service.assignExpert({ patientIds: batch, expertId }))
          .assignedCount;
      }
      return assignedCount;
    },
  };
}
