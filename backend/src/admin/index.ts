import type { FeatureFunctions } from '../core';
import { archivePatient, restorePatient } from './archive-patient';
import { getCareCoordination } from './get-care-coordination';
import { importPatients } from './import-patients';
import { issueInvitations, revokeInvitation } from './invitations';
import { listAuditLog } from './list-audit-log';
import { listPatients } from './list-patients';
import { saveClinicSettings } from './save-clinic-settings';
import { createPatient, updatePatient } from './save-patient';
import { deactivateStaff, inviteStaff, listStaff, reinviteStaff } from './staff';

export const adminFunctions: FeatureFunctions = {
  callables: [
    listPatients,
    createPatient,
    updatePatient,
    archivePatient,
    restorePatient,
    importPatients,
    issueInvitations,
    revokeInvitation,
    listStaff,
    inviteStaff,
    deactivateStaff,
    reinviteStaff,
    getCareCoordination,
    listAuditLog,
    saveClinicSettings,
  ],
};
