import { assignCoverContract } from '@seaglass/domain/absence';
import * as contracts from '@seaglass/domain/admin';
import type { Contract } from '@seaglass/domain/core';
import { importPatientsContract } from '@seaglass/domain/patient-import';
import type { z } from 'zod/v3';

import type { ServerClient } from '@/adapters/server-client';

const QUERY_CONTRACTS = {
  listPatients: contracts.listPatientsContract,
  listStaff: contracts.listStaffContract,
  listAssignments: contracts.listAssignmentsContract,
  listAuditLog: contracts.listAuditLogContract,
  previewAssignment: contracts.previewAssignmentContract,
  getCareCoordination: contracts.getCareCoordinationContract,
};

const COMMAND_CONTRACTS = {
  createPatient: contracts.createPatientContract,
  updatePatient: contracts.updatePatientContract,
  archivePatient: contracts.archivePatientContract,
  restorePatient: contracts.restorePatientContract,
  importPatients: importPatientsContract,
  issueInvitations: contracts.issueInvitationsContract,
  revokeInvitation: contracts.revokeInvitationContract,
  inviteStaff: contracts.inviteStaffContract,
  deactivateStaff: contracts.deactivateStaffContract,
  reinviteStaff: contracts.reinviteStaffContract,
  assignExpert: contracts.assignExpertContract,
  assignCover: assignCoverContract,
  saveClinicSettings: contracts.saveClinicSettingsContract,
};

type Calls<Contracts extends Record<string, Contract>> = {
  [Name in keyof Contracts]: (
    input: z.input<Contracts[Name]['input']>
  ) => Promise<z.output<Contracts[Name]['output']>>;
};

/** One function for each admin callable, with its contract's input and output. */
export type AdminService = Calls<typeof QUERY_CONTRACTS & typeof COMMAND_CONTRACTS>;

/** `onChange` runs after each command, even a failed one, whose reply alone may have been lost. */
export function createAdminService(server: ServerClient, onChange?: () => void): AdminService {
  const queries = Object.entries<Contract>(QUERY_CONTRACTS).map(([name, contract]) => [
    name,
    (input: unknown) => server.call(contract, input),
  ]);
  const commands = Object.entries<Contract>(COMMAND_CONTRACTS).map(([name, contract]) => [
    name,
    (input: unknown) => server.call(contract, input).finally(onChange),
  ]);
  return Object.fromEntries([...queries, ...commands]);
}
