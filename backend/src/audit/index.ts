import type { FeatureFunctions } from '../core';
import { recordPatientAccess } from './record-patient-access';

export const auditFunctions: FeatureFunctions = { callables: [recordPatientAccess] };
